import { screen } from '@testing-library/react-native';
import { addEditor } from '../../dev/standIn/factories';
import { addForm } from '../../dev/standIn/publishingFactories';
import { renderApp, standIn } from './renderApp';
import { pressControl } from './interactions';

export const TIMEOUT_PATTERN = /too long/;

export async function openEditor(
  list: 'EditorBlogs' | 'EditorForms',
  buttonName: string | RegExp,
): Promise<void> {
  await renderApp({ signedInAs: addEditor(standIn.state), screen: list });
  await pressControl(buttonName);
  await screen.findByLabelText('Title');
}

export function addFormPair() {
  return [addForm(standIn.state), addForm(standIn.state, { fileType: 'docx' })];
}
