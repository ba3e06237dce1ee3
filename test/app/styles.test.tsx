import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { readdirSync, readFileSync } from 'node:fs';
import {
  FlatList,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import palette from '../../src/theme/palette.json';

/** What NativeWind makes of each class on a phone, under a finger where it needs one. */
function stylesOf(classes: string[]) {
  render(
    <>
      {classes.map(name => (
        <Pressable key={name} testID="styled" className={name} />
      ))}
    </>,
  );
  const styled = screen.getAllByTestId('styled', {
    includeHiddenElements: true,
  });
  styled
    .filter((_, place) => classes[place].startsWith('active:'))
    .forEach(control => fireEvent(control, 'pressIn'));
  return styled.map(({ props }) => StyleSheet.flatten(props.style) ?? {});
}

const STRING = /(className=)?(?:"([^"\n]*)"|'([^'\n]*)')/gi;
const TEMPLATE = /(className=\{)?`([^`]*)`/gi;

/** Every string in the app's components, as words. A word that is partly computed is left out. */
const strings = readdirSync('src', { recursive: true })
  .filter(path => path.endsWith('.tsx'))
  .map(path =>
    readFileSync(`src/${path}`, 'utf8').replace(/^\s*(\/\/|\{?\/?\*).*/gm, ''),
  )
  .flatMap(source => [...source.matchAll(STRING), ...source.matchAll(TEMPLATE)])
  .map(([, attribute, ...texts]) => ({
    attribute,
    words: texts
      .join('')
      .replace(/\$\{[^}]*\}/g, '$')
      .split(/\s+/)
      .filter(word => word && !word.includes('$')),
  }))
  .filter(
    ({ attribute, words }) =>
      attribute || words.some(word => /^-?[a-z:]+-/.test(word)),
  );

test('every class that the app uses gives a native style', () => {
  const all = [...new Set(strings.flatMap(({ words }) => words))];
  const styles = stylesOf(all);
  const works = (word: string) =>
    Object.keys(styles[all.indexOf(word)]).length > 0;
  const classes = strings
    .filter(
      ({ attribute, words }) =>
        attribute || words.some(word => word.includes('-') && works(word)),
    )
    .flatMap(({ words }) => words);
  expect(new Set(classes).size).toBeGreaterThan(200);
  expect(classes.filter(name => !works(name))).toEqual([]);
});

test.each(['light', 'dark'] as const)('the %s palette arrives', scheme => {
  act(() => colorScheme.set(scheme));
  const colors = Object.entries(palette[scheme]);
  expect(stylesOf(colors.map(([name]) => `bg-${name}`))).toEqual(
    colors.map(([, hex]) => ({
      backgroundColor: `rgba(${Buffer.from(hex.slice(1), 'hex').join(', ')}, 1)`,
    })),
  );
});

test('a class joins the style that a component adds by itself', () => {
  render(
    <KeyboardAvoidingView testID="screen" behavior="padding" className="flex-1">
      <FlatList testID="chat" inverted data={[]} className="flex-1" />
    </KeyboardAvoidingView>,
  );
  expect(screen.getByTestId('screen')).toHaveStyle({
    flexGrow: 1,
    paddingBottom: 0,
  });
  expect(screen.getByTestId('chat')).toHaveStyle({
    flexGrow: 1,
    transform: [{ scaleY: -1 }],
  });
});
