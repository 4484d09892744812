import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import type { StackParams } from '../../../navigation/types';

interface ReaderNavigation {
  /** Goes back if the screen below shows that section, so that round trips do not grow the stack. */
  openSection: (params: StackParams['SectionReader']) => void;
  openContents: (actId: string, currentKey: string) => void;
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
    navigation.dispatch(
      StackActions.popTo('ActContents', { actId, currentKey, visitId: randomUUID() }),
    );
  }

  return { openSection, openContents };
}
