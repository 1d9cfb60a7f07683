kind: level
level: C2
title:
  text: Deutsch C2
  tr: Almanca C2
  en: German C2
description:
  tr: Üslup, ironi ve söz ustalığı
  en: Style, irony and eloquence
image: fluent-emoji-flat:graduation-cap
order: 16
lessons:
  - der-ton-macht-die-musik
  - feine-ironie
  - die-schiffstaufe
  - das-plaedoyer
  - im-feuilleton
  - diplomatisches-parkett
  - seemannsgarn
  - der-freie-wille
  - die-versteigerung
  - rhetorik-im-wahlkampf
  - das-grandhotel-von-einst
  - zum-verwechseln-aehnlich
  - die-bilanz
  - ein-gedicht-deuten
  - der-ewige-querulant
  - gelehrtenstreit
  - von-hamburg-bis-wien
  - tierische-redensarten
  - das-kleingedruckte
  - ein-nachruf
  - im-kabarett
  - die-schlichtung
  - duft-und-erinnerung
  - gefluegelte-worte
  - ein-charakterbild
  - ueberwachung-und-freiheit
  - klartext-in-der-crewmesse
  - die-orchesterprobe
  - erinnerungskultur
  - das-arbeitszeugnis
  - sturm-auf-hoher-see
  - sprichwoerter-verdreht
  - am-ende-des-lebens
  - luxus-im-wandel
  - die-enthuellung
  - unuebersetzbar
  - mit-sack-und-pack
  - sprache-im-wandel
  - die-nachfolge
  - die-letzte-reise
