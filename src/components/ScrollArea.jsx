import { ScrollView } from 'react-native';

/** A scroll view that a hardware keyboard can focus, and whose controls work with the keyboard open. */
export function ScrollArea(props) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />
  );
}
