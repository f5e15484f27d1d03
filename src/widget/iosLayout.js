/* global containerBackground, font, foregroundStyle, lineLimit, widgetURL */
/* global HStack, Link, Spacer, VStack */
/* eslint react/jsx-no-undef: ["error", { "allowGlobals": true }] */

/**
 * The directive turns this function into text, which the widget's own process runs with the parts of
 * @expo/ui/swift-ui as globals. It can therefore use nothing from outside its own body.
 */
export const iosLayout = function (content, environment) {
  'widget';
  // The widget gallery draws it with no content.
  const posts = (content.posts || []).slice(0, environment.widgetFamily === 'systemLarge' ? 7 : 3);
  const colors = content[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const line = (words, size, weight, color) => (
    <Text
      modifiers={[font({ size, weight }), lineLimit(1)].concat(colors ? foregroundStyle(colors[color]) : [])}
    >
      {words}
    </Text>
  );
  return (
    <VStack
      alignment="leading"
      spacing={5}
      modifiers={[
        widgetURL('blogrssreader://today'),
        containerBackground(colors ? colors.surface : 'clear', 'widget'),
      ]}
    >
      <HStack>
        {line('Latest posts', 12, 'semibold', 'primary')}
        <Spacer />
        {line(content.streak || '', 12, 'semibold', 'primary')}
      </HStack>
      {posts.length === 0 ? line('Follow a site to begin', 14, 'regular', 'quiet') : []}
      {posts.map((post) => (
        <Link key={post.link} destination={post.link}>
          <VStack alignment="leading" spacing={0}>
            {line(post.title, 13, post.unread ? 'semibold' : 'regular', post.unread ? 'text' : 'quiet')}
            {line(post.source, 11, 'regular', 'quiet')}
          </VStack>
        </Link>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );
};
