/** For public display. The stored number keeps its certificate's spelling, such as `Ms.123/97`. */
export function formatEnrolmentNumber(enrolmentNo: string): string {
  return enrolmentNo.toUpperCase();
}
