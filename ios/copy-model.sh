#!/bin/sh
# Xcode build phase: copies the model that `npm run bundle:model` staged into the app bundle.
set -eu

source_directory="$SRCROOT/../android/model_pack/src/main/assets/model"
output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/model"

rm -rf "$output_directory"

if [ -f "$source_directory/model.gguf" ] && [ -f "$source_directory/manifest.json" ]; then
  mkdir -p "$output_directory"
  cp -p "$source_directory/model.gguf" "$source_directory/manifest.json" "$output_directory"
elif [ "$CONFIGURATION" != Debug ]; then
  echo "error: $source_directory has no model. Run \`npm run bundle:model -- FILE.gguf\` before a release build." >&2
  exit 1
fi
