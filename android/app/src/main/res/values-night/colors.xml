<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#1A1A2E</color>
</resources>
