Aksoy: ahk soy
allergen: allerjen
allergens: allerjens
Arjun: are june
Aylin: eye leen
bain-marie: ban marie
Bayram: bye rom
bellhop: bell hop
biohazard: bio hazard
Bow River: beau River
brouhaha: brew ha ha
buffet: buh-fay
Burak: boo rock
Bursa: boor sah
cafe: ka-fay
café: ka-fay
Cem: jem
charlatan: sharlatan
chef de partie: chef duh par tee
cliché: klee-shay
colander: kollender
commis: kommy
crocodile tears: crocodile teers
cucumbers: cue cum burs
decanter: de canter
delegates: dell a guts
Deniz: deh neez
Derya: dare ya
discount: diss count
duvet: doo vay
Ece: edge eh
email: e-mail
emailed: e-mailed
emails: e-mails
Emre: em reh
Erzurum: air zoo room
fait accompli: fate ah-kom-plee
Fatma: fot ma
forfeits: forfits
fruitier: fruity er
Gamze: gom zeh
Gizem: ghee zem
HACCP: hassup
Hakan: hah kahn
halal: ha-lahl
Hasan: hah sonn
hmm: hum
ID: eye dee
idiosyncrasy: idio sinkrasy
Izmir: iz meer
Kaan: kahn
keep it separate: Keep it sepret
Kerem: keh rem
Konya: cone yah
lanyard: lannyerd
lifebuoy: life buoy
little use: little use
live up to: liv up to
live with: liv with
ma'am: mam
Mei: May
Merlot: mer low
minibar: mini bar
mise en place: meez on ploss
mojito: moe hee toe
much use: much use
Murat: moo rot
Nadia: nahdia
negroni: neh grow nee
Nehir: neh heer
Nina: neena
no use: no use
nouveau riche: noo-voe reesh
Ozan: oh zonn
paperclip: paper clip
peephole: peep hole
per se: per say
petri dish: pee tree dish
platitude: plattitude
pomegranate: pomma granite
porters: portors
prevaricate: pri verricate
Priya: preeya
qualm: kwahm
rather graduate: rather graduait
refund: ree fund
résumé: rezza may
Rize: ree zeh
rosé: roe-zay
scarecrow: scare crow
scarecrows: scare crows
seasickness: sea sickness
Selin: seh leen
separate beds: sepret beds
Serkan: sare kahn
sextant: sextunt
shortlist: short list
Sivas: see voss
sous chef: soo shef
stayover: stay over
stayovers: stay overs
stomachache: stomach ache
sunbathe: sun bathe
survey: sirvay
Tekin: teck een
the wind: the winned
thereof: there of
to read: to reed
Tolga: tole gah
Türkiye: tur kee yeh
underage: under age
upsell: up sell
use: yooz
use to: use to
uses: yoozes
vegan: veegan
vegans: veegans
Wi-Fi: why fye
will lead: will leed
wind turbine: winned turbine
wind turbines: winned turbines
you read the figures: you reed the figures
Yusuf: you soof
Zeynep: zay nep
