import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import type { StackParams } from '../../../navigation/types';

type ReaderName = 'SectionReader' | 'ScheduleReader';

interface ReaderNavigation {
  /** Goes back if the screen below shows that section, so that round trips do not grow the stack. */
  openSection: (params: StackParams['SectionReader']) => void;
  /** Opens the contents above the reader, so that Back returns to its text. */
  openContents: (actId: string, currentKey: string) => void;
  /** Contents that a reader opened close, and the entry replaces that reader. */
  openContentsEntry: <Name extends ReaderName>(name: Name, params: StackParams[Name]) => void;
}

export function useReaderNavigation(): ReaderNavigation {
  const navigation = useNavigation();

  function openSection(params: StackParams['SectionReader']): void {
    const { key, name, params: previousParams = {} } = navigation.getState()?.routes.at(-2) ?? {};
    const isPrevious =
      name === 'SectionReader' &&
      'sectionId' in previousParams &&
      previousParams.sectionId === params.sectionId;
    if (!isPrevious) return navigation.dispatch(StackActions.push('SectionReader', params));
    if (params.paragraphIndex != null)
      navigation.dispatch({ ...CommonActions.setParams(params), source: key });
    navigation.goBack();
  }

  function openContents(actId: string, currentKey: string): void {
    navigation.dispatch(StackActions.push('ActContents', { actId, currentKey }));
  }

  function openContentsEntry<Name extends ReaderName>(name: Name, params: StackParams[Name]): void {
    const { key: stackKey, routes = [] } = navigation.getState() ?? {};
    const isAboveReader = 'currentKey' in (routes.at(-1)?.params ?? {});
    if (!isAboveReader) return navigation.dispatch(CommonActions.navigate(name, params));
    const source = routes.at(-2)?.key;
    navigation.dispatch({ ...StackActions.replace(name, params), source, target: stackKey });
    navigation.goBack();
  }

  return { openSection, openContents, openContentsEntry };
}
