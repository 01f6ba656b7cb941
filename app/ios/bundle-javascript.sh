#!/bin/bash
# Run by the Xcode build phase "Bundle React Native code and images".
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  # A device falls back to this bundle when it cannot reach Metro.
  export ENTRY_FILE=dev/phone/index.tsx
else
  (cd "$SRCROOT/../.." && "$NODE_BINARY" --import tsx scripts/checkServerUrl.ts)
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
