import { auditScreen } from '@test/accessibility/auditScreen';
import { render } from '@testing-library/react-native';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

const styles = StyleSheet.create({
  page: { alignItems: 'flex-start', backgroundColor: '#000000' },
  target: { minHeight: 44, minWidth: 44 },
  short: { height: 43, width: 44 },
  narrow: { height: 44, width: 43 },
  narrowRow: { flexDirection: 'row', height: 44, width: 80 },
  flexible: { flex: 1 },
  white: { color: '#FFFFFF' },
  // On black, #757575 has a ratio of 4.56 and #747474 of 4.49.
  passingGray: { color: '#757575' },
  failingGray: { color: '#747474' },
  faintTint: { backgroundColor: '#FFFFFF24' },
  strongTint: { backgroundColor: '#FFFFFF99' },
  faded: { opacity: 0.4 },
  gradient: { backgroundImage: 'linear-gradient(135deg, #000000, #EEEEEE)' },
});

function Control(props) {
  return <Pressable role="button" aria-label="Save" style={styles.target} {...props} />;
}

function Caption({ style = styles.white, containerStyle = null }) {
  return (
    <View style={containerStyle}>
      <Text style={style}>Caption</Text>
    </View>
  );
}

function Field(props) {
  return <TextInput aria-label="Title" style={[styles.target, styles.white]} {...props} />;
}

function LabeledBlock({ blockColor }) {
  return (
    <Svg aria-hidden>
      <Path d="M0 0H40V30H0z" fill={blockColor} />
      <SvgText x={20} fill="#000000">
        /24
      </SvgText>
    </Svg>
  );
}

async function auditElement(element) {
  await render(<View style={styles.page}>{element}</View>);
  return auditScreen();
}

it.each([
  ['a control without a role', <Control role={undefined} />, 'Save: no role'],
  ['a control without a label', <Control aria-label=" " />, 'View: no label'],
  ['a field without a label', <Field aria-label={undefined} />, 'TextInput: no label'],
  ['a checkbox without a state', <Control role="checkbox" />, 'Save: no checked state'],
  ['an unfocusable control', <Control accessible={false} />, 'Save: not focusable'],
  ['a short control', <Control style={styles.short} />, 'Save: height 43'],
  ['a narrow control', <Control style={styles.narrow} />, 'Save: width 43'],
  [
    'a narrow share of a row',
    <View style={styles.narrowRow}>
      <Control style={styles.flexible} />
      <Control style={styles.flexible} />
    </View>,
    'Save: width 40',
  ],
  [
    'a control in a control',
    <Control aria-label="Row">
      <Control />
    </Control>,
    'Save: nested in an accessible view',
  ],
  ['text just below 4.5', <Caption style={styles.failingGray} />, 'Caption: contrast 4.49'],
  ['text without a color', <Caption style={null} />, 'Caption: contrast 1.00'],
  [
    'text on a strong tint',
    <Caption containerStyle={styles.strongTint} />,
    'Caption: contrast 2.85',
  ],
  ['faded text', <Caption containerStyle={styles.faded} />, 'Caption: contrast 3.66'],
  [
    'text on the light end of a gradient',
    <Caption containerStyle={styles.gradient} />,
    'Caption: contrast 1.16',
  ],
  [
    'a dim placeholder',
    <Field placeholder="Name" placeholderTextColor="#747474" />,
    'Title: contrast 4.49',
  ],
  ['SVG text on a dark block', <LabeledBlock blockColor="#747474" />, 'RNSVGText: contrast 4.49'],
  ['a diagram without a label', <View accessible role="img" />, 'View: no text equivalent'],
  ['an unlabeled drawing', <Svg />, 'RNSVGSvgView: no text equivalent'],
])('reports %s', async (_title, element, expectedViolation) => {
  expect(await auditElement(element)).toEqual([expectedViolation]);
});

it('reports text without an opaque background', async () => {
  await render(<Caption />);
  expect(auditScreen()).toEqual(['Caption: contrast 1.00']);
});

it.each([
  ['a labeled 44-point control', <Control />],
  ['text just above 4.5', <Caption style={styles.passingGray} />],
  ['text on a faint tint of its own color', <Caption containerStyle={styles.faintTint} />],
  [
    'a span that inherits its color',
    <Text style={styles.white}>
      <Text>Span</Text>
    </Text>,
  ],
  [
    'faded text in a disabled control',
    <Control disabled>
      <Caption containerStyle={styles.faded} />
    </Control>,
  ],
  ['SVG text on a light block', <LabeledBlock blockColor="#FFFFFF" />],
  [
    'a labeled diagram',
    <View accessible role="img" aria-label="Map">
      <Svg />
    </View>,
  ],
])('accepts %s', async (_title, element) => {
  expect(await auditElement(element)).toEqual([]);
});
