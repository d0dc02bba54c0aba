#!/usr/bin/env bash
# Tests the watch core and the phone's native inbox, then lints and parses every tracked Swift file.
# Needs `swift` on PATH, or TURNLINE_SWIFT_ROOT: a Debian root file system that contains Swift.
set -euo pipefail
cd "$(dirname "$0")/.."

run_tool() {
  if [[ -z "${TURNLINE_SWIFT_ROOT:-}" ]]; then
    "$@"
    return
  fi
  # The mounts exist only in the new namespace, so nothing is left to unmount.
  unshare -m bash -ec '
    mkdir -p "$TURNLINE_SWIFT_ROOT$PWD"
    mount -t proc proc "$TURNLINE_SWIFT_ROOT/proc"
    mount --rbind /dev "$TURNLINE_SWIFT_ROOT/dev"
    mount --bind "$PWD" "$TURNLINE_SWIFT_ROOT$PWD"
    exec chroot "$TURNLINE_SWIFT_ROOT" env --chdir="$PWD" --unset=TMPDIR HOME=/root "$@"
  ' bash "$@"
}

if [[ -z "${TURNLINE_SWIFT_ROOT:-}" ]] && ! command -v swift >/dev/null; then
  echo "swift is not on PATH and TURNLINE_SWIFT_ROOT is not set. See docs/watch.md." >&2
  exit 1
fi

swift_files=()
while IFS= read -r path; do swift_files+=("$path"); done < <(git ls-files '*.swift')

run_tool swift test --package-path watch -j 2
run_tool swift test --package-path modules/watch-link -j 2
run_tool swift format lint --strict --configuration watch/.swift-format "${swift_files[@]}"
# One file at a time, because swiftc rejects two files with the same name.
printf '%s\0' "${swift_files[@]}" | run_tool xargs -0 -n 1 -P 2 swiftc -parse
echo "Linted and parsed ${#swift_files[@]} Swift files."
