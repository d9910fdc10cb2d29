import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from './createTestContext';
import { pressButton, renderApp } from './renderApp';

/** Opens Scan from the tab bar and photographs a page on which the recognizer reads `texts`. */
export async function scanPage({ recognizer }: TestContext, texts: string[]) {
  recognizer.setLineTexts(texts);
  await pressButton('Scan');
  await pressButton('Take photo');
}

/** Launches the app for a free user without tasks and opens the Review of `texts`. */
export async function renderReview(texts: string[]) {
  const context = await createTestContext();
  await renderApp(context);
  await scanPage(context, texts);
  return context;
}

export function getLineTexts(): string[] {
  return screen.getAllByLabelText(/^Line \d+$/).map((input) => input.props.value);
}
