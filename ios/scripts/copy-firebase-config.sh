#!/bin/sh
# Copies GoogleService-Info.plist into the app if it exists. As a project resource, it would be required.
set -eu

source_path="$PROJECT_DIR/GoogleService-Info.plist"
output_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_path" ]; then
  cp "$source_path" "$output_path"
else
  rm -f "$output_path"
  echo "warning: $source_path does not exist, so Crashlytics is disabled in this build."
fi
