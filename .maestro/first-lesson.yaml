# Needs a device with the app installed; see docs/releasing.md.
appId: app.pachi.soroban
name: The first lesson takes a bead move and keeps its position
---
- launchApp:
    clearState: true
- assertVisible: '.*Start with the first lesson.*'
- tapOn: Start
- assertVisible: Step 1 of 9
- tapOn: Next
- assertVisible: Step 2 of 9
- waitForAnimationToEnd
- tapOn: Next
- assertVisible: Step 3 of 9
- tapOn:
    id: bead-0-earth-0
- assertVisible: Step 4 of 9
- stopApp
- launchApp
- assertVisible: '.*Step 4 of 9.*'
- tapOn: Continue
- assertVisible: Step 4 of 9
