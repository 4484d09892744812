import { screen } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { renderApp, standIn } from './renderApp';

export async function renderEditorAct(options?: Parameters<typeof addAct>[1]) {
  const storedAct = addAct(standIn.state, options);
  await renderApp({ screen: 'EditorAct', params: { actId: storedAct.act.id } });
  await screen.findByText('Short title');
  return storedAct;
}
