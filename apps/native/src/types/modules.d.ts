/// <reference types="expo/types" />

// The package's own types for these paths point at files that it does not ship.
declare module "@tabler/icons-react-native/Icon*" {
  const icon: import("@tabler/icons-react-native").Icon;
  export default icon;
}
