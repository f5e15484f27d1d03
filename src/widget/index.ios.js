import { createWidget } from 'expo-widgets';
import { iosLayout } from './iosLayout';
import { WIDGET_NAME, widgetContent } from './widgetContent';

const latestPosts = createWidget(WIDGET_NAME, iosLayout);

export const widget = {
  /** iOS draws the second entry by itself, when the streak lapses. */
  async show(snapshot) {
    const now = Date.now();
    const times = snapshot.streakEndsAt > now ? [now, snapshot.streakEndsAt] : [now];
    latestPosts.updateTimeline(
      times.map((time) => ({ date: new Date(time), props: widgetContent(snapshot, time) })),
    );
  },
};
