/** These count only within a phrase. Negations are not here: they decide what a provision means. */
export const STOP_WORDS = new Set(
  `a am an and any are as at be been being by can do does for from has have he her him his how i if
   in into is it its may me my of on or our s shall she so such than that the their them then there
   these they this those to under upon was we were what when where which who whom whose with you
   about anyone back could did get gets getting got just please should somebody someone too very want
   would your`.split(/\s+/),
);
