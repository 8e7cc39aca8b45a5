import type { ReactElement } from 'react';
import { IconButton } from '../common/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type SearchFieldProps = Pick<InputBoxProps, 'label' | 'placeholder' | 'value' | 'onChangeText' | 'autoFocus'>;

export function SearchField(props: SearchFieldProps): ReactElement {
  const { value, onChangeText } = props;
  return (
    <InputBox
      {...props}
      leadingIcon="magnify"
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textMuted"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
