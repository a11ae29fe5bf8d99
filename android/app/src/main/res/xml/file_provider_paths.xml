<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- SHARE_DIRECTORY in app/native/share.android.ts. -->
    <files-path name="share" path="data/temporary/share/" />
</paths>
