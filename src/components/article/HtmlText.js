import { Platform, StyleSheet, Text as Run } from 'react-native';
import { textRuns } from '../../formats/html/textRuns';
import { visitLink } from '../../stores/links';
import { useTheme } from '../../theme';
import { Text } from '../Text';

/** A short piece of cleaned HTML as native text, for a card: emphasis, breaks and links, but no pictures. */
export function HtmlText({ html, ...props }) {
  const { colors } = useTheme();
  return (
    <Text {...props}>
      {textRuns(html).map(({ text, href, bold, italic, code }, index) => (
        <Run
          key={index}
          {...(href && linkProps(href))}
          style={[
            bold && styles.bold,
            italic && styles.italic,
            code && styles.code,
            href && [styles.link, { color: colors.primary }],
          ]}
        >
          {text}
        </Run>
      ))}
    </Text>
  );
}

function linkProps(href) {
  if (Platform.OS !== 'web') return { role: 'link', onPress: () => visitLink(href) };
  // A real anchor, so that the keyboard reaches it; the card around it must not hear the click.
  return {
    href,
    hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
    onClick: (event) => event.stopPropagation(),
  };
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  link: { textDecorationLine: 'underline' },
});
