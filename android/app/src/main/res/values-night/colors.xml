<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run artwork`. -->
<resources>
    <color name="app_background">#0F172A</color>
    <color name="app_primary">#7CB4FB</color>
    <color name="ic_launcher_background">#2563EB</color>
</resources>
