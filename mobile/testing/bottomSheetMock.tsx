import type { ComponentType, ReactNode } from 'react';

export { View as BottomSheetView } from 'react-native';

/** The library's own mock drops the handle, which holds our sheets' title and close button. */
export default function BottomSheet(props: { handleComponent: ComponentType; children: ReactNode }) {
  return (
    <>
      <props.handleComponent />
      {props.children}
    </>
  );
}
