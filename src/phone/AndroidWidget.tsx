// The library calls these as plain functions and draws what they give as a picture, so they can have no hooks.
import { FlexWidget, type HexColor, ListWidget, TextWidget } from 'react-native-android-widget';
import type { HomeContent, RecipeShortcut } from '../core/widget/home-content';
import { type Colors, dark, light } from '../ui/palette';
import { type Color, radius, space, typography } from '../ui/theme';

type Content = HomeContent['widget'];

const opens = (uri: string, ...words: (string | undefined)[]) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel: words.filter(Boolean).join(', '),
});

function draw({ title, message, rows, link, rightToLeft }: Content, colors: Colors) {
  const hex = (color: Color) => colors[color] as HexColor;

  function line(text: string, variant: 'label' | 'caption' | 'captionStrong', color: Color, maxLines = 1) {
    const { fontSize, fontWeight } = typography[variant];
    const textAlign = rightToLeft ? 'right' : 'left';
    return (
      <TextWidget
        text={text}
        maxLines={maxLines}
        truncate="END"
        style={{ width: 'match_parent', fontSize, fontWeight, textAlign, color: hex(color) }}
      />
    );
  }

  const row = (recipe: RecipeShortcut) => (
    <FlexWidget
      key={recipe.id}
      {...opens(recipe.link, recipe.title, recipe.detail)}
      style={{ width: 'match_parent', paddingVertical: space.sm }}
    >
      {line(recipe.title, 'label', 'text')}
      {line(recipe.detail, 'caption', 'muted')}
    </FlexWidget>
  );

  return (
    <FlexWidget
      {...opens(link, title, message)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: space.md,
        borderRadius: radius.lg,
        backgroundColor: hex('card'),
      }}
    >
      {line(title, 'captionStrong', 'accent')}
      {message ? line(message, 'label', 'muted', 4) : <ListWidget>{rows.map(row)}</ListWidget>}
    </FlexWidget>
  );
}

export const drawWidget = (content: Content) => ({ light: draw(content, light), dark: draw(content, dark) });
