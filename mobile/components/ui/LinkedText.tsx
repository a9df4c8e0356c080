import { Linking, Platform, StyleSheet } from 'react-native';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toast';
import { findLinks } from './findLinks';
import { Text, type TextProps } from './Text';

function open(href: string) {
  Linking.openURL(href).catch(() => showToast({ message: i18n.t('common.cannotOpenLink'), tone: 'error' }));
}

// A real anchor in a browser, so that the keyboard and "copy link" work.
const linkProps = (href: string): object =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: href.startsWith('tel:') ? undefined : { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => open(href) };

/** Text that users wrote, with its web addresses and phone numbers tappable. Markup stays text. */
export function LinkedText({ children, ...props }: Omit<TextProps, 'children'> & { children: string }) {
  return (
    <Text {...props}>
      {findLinks(children).map(({ text, href }, index) =>
        href ? (
          <Text key={index} role="link" variant="inherit" tone="accent" style={styles.link} {...linkProps(href)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
