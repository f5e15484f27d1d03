import uniqueId from 'lodash/uniqueId';
import { memo, useMemo } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { inlineImage } from '../../platform/inlineImage';
import { useTheme } from '../../theme';
import ArticleBody from './dom/ArticleBody';
import { WINDOW_HEIGHT } from './useArticleScroll';

export const TEXT_GUTTER = 20;

const IN_WEB_VIEW = Platform.OS !== 'web';
// Installed, the page is a file; in development it comes from Metro.
const isOwnPage = ({ url }) => url.startsWith('file:') || (__DEV__ && url.includes('/_expo/@dom/'));

const WEB_VIEW = {
  // Only react-native-webview can refuse a navigation.
  useExpoDOMWebView: false,
  onShouldStartLoadWithRequest: isOwnPage,
  setSupportMultipleWindows: false,
  allowsLinkPreview: false,
  dataDetectorTypes: 'none',
  thirdPartyCookiesEnabled: false,
  // Blogs on plain http have pictures too.
  mixedContentMode: 'always',
  mediaPlaybackRequiresUserAction: true,
  allowsInlineMediaPlayback: true,
  scrollEnabled: false,
  bounces: false,
  overScrollMode: 'never',
  showsVerticalScrollIndicator: false,
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  // The system's font scale is already in the size that the page is given.
  textZoom: 100,
  style: { flex: 1 },
};

/** Gives ArticleBody the theme and, on phones, a web view of the right height. Each render crosses to that view. */
export const ArticleFrame = memo(function ArticleFrame({ content, highlights, height, handlers, ...props }) {
  const { colors, textSize, dark } = useTheme();
  const { fontScale, height: screenHeight } = useWindowDimensions();
  const contentKey = useMemo(() => content && uniqueId(), [content]);
  const variables = {
    '--size': `${textSize * fontScale}px`,
    '--gutter': `${TEXT_GUTTER}px`,
    '--text': colors.text,
    '--quiet': colors.quiet,
    '--primary': colors.primary,
    '--on-primary': colors.onPrimary,
    '--rule': colors.border,
    '--tint': colors.tint,
    '--inset': `${colors.text}0F`,
    '--selection': `${colors.primary}59`,
    '--highlight': colors.highlight,
    // Diagrams are often black lines on nothing.
    '--picture-ground': dark ? colors.text : 'transparent',
    colorScheme: dark ? 'dark' : 'light',
  };

  const body = (
    <ArticleBody
      {...props}
      {...{ contentKey, variables }}
      ownPage={IN_WEB_VIEW}
      highlights={highlights.map(({ id, text, prefix, suffix, note }) => ({
        id,
        text,
        prefix,
        suffix,
        note: Boolean(note),
      }))}
      // A frame inside a web view could call the app, so on phones an embed opens in the browser sheet.
      loadContent={async () => ({
        ...content,
        localImages: Object.keys(content.localImages),
        playsEmbeds: !IN_WEB_VIEW,
      })}
      loadLocalImage={(address) => inlineImage(content.localImages[address])}
      onEvent={(event) => void handlers.current[event.type]?.(event)}
      dom={WEB_VIEW}
    />
  );
  if (!IN_WEB_VIEW) return body;

  const fullHeight = Math.max(1, height ?? screenHeight);
  return (
    <View style={{ height: fullHeight }}>
      <View style={{ top: props.windowTop, height: Math.min(fullHeight, WINDOW_HEIGHT) }}>{body}</View>
    </View>
  );
});
