import {Button, Column, IconButton, Row, useWindowLayout} from '../../../components';

/** `tools` are the props of the round buttons before the Hint button. */
export function PracticeControls({tools, isSearching, onHint}) {
  const {isShort} = useWindowLayout();
  const toolButtons = tools.map(tool => <IconButton key={tool.label} size={60} {...tool} />);
  if (isShort) {
    return (
      <Column align="center" justify="flex-end">
        {toolButtons}
        <IconButton
          label="Hint"
          icon={isSearching ? 'hourglass-half' : 'lightbulb'}
          variant="hint"
          size={72}
          onPress={onHint}
        />
      </Column>
    );
  }
  return (
    <Row>
      {toolButtons}
      <Button
        flex={1}
        title="Hint"
        icon={isSearching ? 'hourglass-half' : 'lightbulb'}
        variant="hint"
        onPress={onHint}
      />
    </Row>
  );
}
