<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#4A90E2</color>
    <color name="background">#F6F6F9</color>
</resources>
