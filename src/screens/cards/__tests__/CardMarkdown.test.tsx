import { render, screen } from '@testing-library/react-native';

import { fonts } from '@/config/theme';

import { CardMarkdown } from '../CardMarkdown';

it.each([
  ['**text**', 'semiBold'],
  ['*text*', 'italic'],
  ['`text`', 'mono'],
])('renders %s in the %s font', async (markdown, fontName) => {
  await render(<CardMarkdown markdown={`Some ${markdown} here`} />);
  expect(screen.getByText('text')).toHaveStyle({ fontFamily: fonts[fontName] });
});

it('keeps straight quotes and double hyphens', async () => {
  const markdown = 'Run iperf3 --title "test" (c)';
  await render(<CardMarkdown markdown={markdown} />);
  expect(screen.getByText(markdown)).toBeOnTheScreen();
});

it.each([
  ['numbered', '1. First\n2. Second', '1.First2.Second'],
  ['bulleted', '- First\n- Second', '•First•Second'],
])('marks the items of a %s list', async (_, markdown, expectedText) => {
  await render(<CardMarkdown markdown={markdown} />);
  expect(screen.root).toHaveTextContent(expectedText);
});

it('renders the cells of a table in a horizontal scroll view', async () => {
  await render(<CardMarkdown markdown={'| Type | MTU |\n|---|---|\n| `gre` | 1476 |'} />);
  const [scrollView] = screen.container.queryAll(({ props }) => props.horizontal);
  expect(scrollView).toHaveTextContent('TypeMTUgre1476');
});

it('renders bold text of a table cell in the semiBold font', async () => {
  await render(<CardMarkdown markdown={'| Path | Cost |\n|---|---|\n| R1 | 5 + 10 = **15** |'} />);
  expect(screen.getByText('15')).toHaveStyle({ fontFamily: fonts.semiBold });
});
