appId: app.taival
---
- runFlow: launch-fresh-install.yaml
- runFlow: set-router.yaml
- tapOn:
    id: tab-Navigate
- tapOn:
    id: destination-search
- inputText: Mikonkatu 15, Helsinki
- pressKey: Enter
- tapOn:
    id: match-0
