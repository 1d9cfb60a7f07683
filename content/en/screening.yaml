questions:
  - id: q1
    skill: listening
    audioText: Excuse me, I don't have a fork. I only have a napkin, a spoon and two knives here.
    prompt: What is missing from this guest's place setting?
    answer: a fork
    distractors:
      - a knife
      - a napkin
      - a spoon
    tr: "\"I don't have a fork\" çatalın eksik olduğunu söyler; \"I only have\" ise masada olanları sayar."
    en: "\"I don't have a fork\" names the missing item. \"I only have\" lists what is already there."
  - id: q2
    skill: listening
    audioText: I'll have the duck. No, wait, make that the lamb. And could I have rice instead of the potatoes?
    prompt: Which main course do you write on the order?
    answer: lamb with rice
    distractors:
      - lamb with potatoes
      - duck with rice
      - duck with potatoes
    tr: '"Make that the lamb" siparişi kuzuya çevirir; "instead of" "yerine" demektir.'
    en: '"Make that the lamb" changes the order, and the rice replaces the potatoes.'
  - id: q3
    skill: listening
    audioText: My daughter just doesn't like the taste of mustard, but please be careful with my husband's plate. He's allergic to sesame.
    prompt: What do you learn about the guest's daughter?
    answer: She just dislikes mustard.
    distractors:
      - She just dislikes sesame.
      - She is allergic to sesame.
      - She is allergic to nuts.
    tr: Kızı hardalın tadını sevmiyor; susama alerjisi olan eşi.
    en: The daughter only dislikes mustard. The husband has the sesame allergy.
  - id: q4
    skill: listening
    audioText: We don't mind the music, and the view is lovely, but the air conditioning is blowing right on us. We're freezing. Could we move?
    prompt: Why does this couple want another table?
    answer: They are feeling much too cold.
    distractors:
      - The music is too loud there.
      - They can't see the sea.
      - The kitchen door is too near.
    tr: Klima üzerlerine üflüyor ve üşüyorlar; müzik ve manzara sorun değil.
    en: The air conditioning is blowing on them. The music and the view are fine.
  - id: q5
    skill: listening
    audioText: Go around and refill everyone's water before you clear table nine. The polishing can wait, and I'll get the bread myself.
    prompt: Which job will the speaker do personally?
    answer: fetching some more bread
    distractors:
      - clearing table nine
      - polishing the glasses
      - topping up the water
    tr: "\"I'll get the bread myself\": ekmeği konuşan kişi kendisi getirecek."
    en: You hear "I'll get the bread myself".
  - id: q6
    skill: listening
    audioText: It's nice and hot and the seasoning is fine, but I asked for medium rare, and there's no pink in it at all.
    prompt: What is the complaint about the steak?
    answer: It has been cooked too long.
    distractors:
      - It is still raw inside.
      - It is too salty.
      - It arrived cold.
    tr: Misafir az-orta istemiş ama etin içinde hiç pembelik kalmamış.
    en: The guest asked for medium rare, but there is no pink in it.
  - id: q7
    skill: listening
    audioText: I'm afraid the dining room and the buffet have just closed. The pool cafe is still serving, but room service doesn't start until noon.
    prompt: What does the speaker say about room service?
    answer: It hasn't started yet today.
    distractors:
      - It is still serving breakfast.
      - It has just closed.
      - It costs extra before noon.
    tr: Oda servisi öğlen başlıyor; şu anda yalnızca havuz kafesi açık.
    en: Room service doesn't start until noon. Only the pool café is serving.
  - id: q8
    skill: listening
    audioText: I usually have a single whiskey, but tonight make it a double. And hold the ice, please.
    prompt: How does this guest want the whiskey?
    answer: a double without ice
    distractors:
      - a double with ice
      - a single without ice
      - a single with ice
    tr: '"Make it a double" duble, "hold the ice" buzsuz demektir.'
    en: '"Hold the ice" means no ice, and the guest changes to a double.'
  - id: q9
    skill: listening
    audioText: I'm driving, so I'll go for tomato juice. I've had enough orange juice today. And a small beer and a white wine for my friends.
    prompt: Which drink does the driver choose?
    answer: tomato juice
    distractors:
      - alcohol-free beer
      - orange juice
      - tonic water
    tr: Bira ve şarap arkadaşları için; kendisi domates suyu alıyor.
    en: The beer and the wine are for the friends. The driver takes tomato juice.
  - id: q10
    skill: listening
    audioText: We've got plenty of lemons and enough tonic for tonight, but we're out of limes and we're getting low on straws.
    prompt: What must the bar waiter fetch from the storeroom?
    answer: limes and straws
    distractors:
      - lemons and tonic
      - limes and tonic
      - tonic and straws
    tr: '"Out of" tükenmiş, "low on" azalmış demektir: misket limonu ve pipet gerekiyor.'
    en: The bar is out of limes and low on straws. It has enough of the rest.
  - id: q11
    skill: listening
    audioText: I'll be happy to make that, sir, as soon as you've signed here. I've seen your ID and your cabin number, and there's nothing to pay.
    prompt: What is the bartender waiting for before making the drink?
    answer: the guest's signature
    distractors:
      - the guest's ID
      - the guest's payment
      - the guest's cabin number
    tr: "\"As soon as you've signed here\": barmen imzayı bekliyor. Kimliği ve kabin numarasını görmüş; ödenecek bir şey de yok."
    en: "\"As soon as you've signed here\" gives the condition. The bartender has seen the ID and the cabin number, and there is nothing to pay."
  - id: q12
    skill: listening
    audioText: Apart from specialty coffees like espresso, your package covers all drinks without alcohol, as well as house wine and draft beer.
    prompt: Which of these drinks is not in the package?
    answer: an espresso
    distractors:
      - a draft beer
      - a glass of house wine
      - a fresh orange juice
    tr: Paket, espresso gibi özel kahveler dışındaki bütün alkolsüz içecekleri kapsıyor.
    en: The package covers all drinks without alcohol apart from specialty coffees.
  - id: q13
    skill: listening
    audioText: I know red goes better with beef, but it gives me a headache. And I can't stand anything sweet.
    prompt: Why doesn't the guest want red wine?
    answer: It makes the guest feel unwell.
    distractors:
      - It is too heavy for the dish.
      - It doesn't go well with fish.
      - It is usually too dry.
    tr: Kırmızı şarap misafirin başını ağrıtıyor.
    en: Red wine gives the guest a headache.
  - id: q14
    skill: listening
    audioText: Slice the onions and dice the potatoes. The carrots are for the salad, so don't boil them. Just grate them.
    prompt: What does the chef want done with the potatoes?
    answer: dice them
    distractors:
      - slice them
      - grate them
      - boil them
    tr: '"Dice the potatoes": Patates küp küp doğranacak. Soğan dilimlenecek (slice), havuç rendelenecek (grate).'
    en: '"Dice the potatoes" means cut them into cubes. The onions are sliced, and the carrots are grated.'
  - id: q15
    skill: listening
    audioText: We're cleaning the big fridge, so the cream goes in the other one. The middle shelf is full. Use the one above it.
    prompt: Where should the cook put the cream?
    answer: small fridge, top shelf
    distractors:
      - small fridge, middle shelf
      - big fridge, top shelf
      - big fridge, middle shelf
    tr: Büyük dolap temizleniyor, küçüğün orta rafı da dolu.
    en: The big fridge is being cleaned, and the middle shelf of the small one is full.
  - id: q16
    skill: listening
    audioText: Yes, it was in the fridge, and it smells fine. But there's nothing on the container to say when it was made, so throw it out.
    prompt: What does the chef say about this food?
    answer: It has been kept cold.
    distractors:
      - It has a strange smell.
      - It is past its date.
      - It was left uncovered.
    tr: Yemek buzdolabındaymış ve kokusu normal; sorun, üzerinde hiç tarih olmaması.
    en: It was in the fridge and smells fine. The problem is that it has no date at all.
  - id: q17
    skill: listening
    audioText: You already have four trout on order. Now I need three more for table eleven.
    prompt: How many portions of trout must the cook prepare in total?
    answer: "7"
    distractors:
      - "11"
      - "14"
      - "3"
    tr: "Dört porsiyona üç tane daha ekleniyor: toplam yedi."
    en: "Three more are added to the four already ordered: 4 + 3 = 7. Eleven is the table number."
  - id: q18
    skill: listening
    audioText: The technician has fixed the dishwasher and the fryer. He's still waiting for a part for the mixer. There was nothing wrong with the oven.
    prompt: Which piece of galley equipment is still out of order?
    answer: the mixer
    distractors:
      - the dishwasher
      - the fryer
      - the oven
    tr: Bulaşık makinesi ve fritöz onarılmış; mikser için parça bekleniyor.
    en: The dishwasher and the fryer are fixed. The mixer needs a part.
  - id: q19
    skill: listening
    audioText: One hundred and sixty is too low for these rolls. Turn it up to one hundred and eighty and give them a quarter of an hour.
    prompt: How should the oven and the timer be set?
    answer: 180 degrees, 15 minutes
    distractors:
      - 180 degrees, 25 minutes
      - 160 degrees, 25 minutes
      - 160 degrees, 45 minutes
    tr: '"A quarter of an hour" 15 dakikadır; sıcaklık 180 dereceye çıkarılacak.'
    en: A quarter of an hour is 15 minutes, and the oven goes up to 180.
  - id: q20
    skill: listening
    audioText: The inspector was happy with our logs, boards and uniforms. We only lost points because someone had parked a cart in front of the hand sink.
    prompt: What did the galley lose points for?
    answer: where a cart had been left
    distractors:
      - how the logs were filled in
      - how the boards were stored
      - what the cooks were wearing
    tr: Bir araba el yıkama evyesinin önüne bırakılmış; kayıtlar, tahtalar ve üniformalar uygun bulunmuş.
    en: A cart was parked in front of the hand sink. The logs, boards and uniforms were fine.
  - id: q21
    skill: listening
    audioText: I'd like a room with two separate beds, please. We're arriving on Friday and leaving on Monday morning.
    prompt: Which reservation does the caller ask for?
    answer: twin room, 3 nights
    distractors:
      - twin room, 2 nights
      - double room, 3 nights
      - double room, 2 nights
    tr: İki ayrı yataklı oda "twin"dir; cumadan pazartesiye üç gece eder.
    en: Two separate beds make a twin room, and Friday to Monday is three nights.
  - id: q22
    skill: listening
    audioText: I had my glasses on the bus, and at dinner too. Then I took them off during the show, so I must have left them there.
    prompt: Where does the guest think the glasses are?
    answer: in the theater
    distractors:
      - in the restaurant
      - on the tour bus
      - by the pool
    tr: Gözlüğünü gösteri sırasında çıkarmış; "must have left" (bırakmış olmalıyım) güçlü bir tahmin bildirir.
    en: The guest took the glasses off "during the show". "Must have left them there" is a strong guess.
  - id: q23
    skill: listening
    audioText: The massage and the wine are mine, and I suppose my son used the internet. But we never sent anything to be washed.
    prompt: Which charge does the guest say is wrong?
    answer: the laundry
    distractors:
      - the massage
      - the internet
      - the wine
    tr: Misafir yıkamaya hiçbir şey göndermediğini söylüyor.
    en: The guest never sent anything to be washed.
  - id: q24
    skill: listening
    audioText: The gym is on the deck above this one. When you come out of the elevator, walk all the way aft.
    prompt: Where is the gym, according to the receptionist?
    answer: one deck up, at the back
    distractors:
      - one deck up, at the front
      - one deck down, at the back
      - one deck down, at the front
    tr: '"The deck above" bir üst güverte, "aft" geminin arka tarafıdır.'
    en: It is on the deck above, and "aft" means toward the back of the ship.
  - id: q25
    skill: listening
    audioText: I wish I could let you keep the room until your taxi comes, but we're full tonight. We can look after your luggage, though.
    prompt: What does the receptionist offer to do?
    answer: keep the guest's bags
    distractors:
      - call an earlier taxi
      - find a room for an hour
      - ask about a late checkout
    tr: Otel dolu olduğu için oda verilemiyor; yalnızca bagaj saklanabiliyor.
    en: The hotel is full, so the receptionist can only look after the luggage.
  - id: q26
    skill: listening
    audioText: This is Mister Dalton's sister. I can't reach him or his wife. Please tell him I'll wait in the lobby rather than at the museum.
    prompt: What message should Mr. Dalton get?
    answer: Meet your sister in the lobby.
    distractors:
      - Meet your sister at the museum.
      - Meet your wife in the lobby.
      - Meet your wife at the museum.
    tr: Arayan kız kardeşi; "rather than" müze yerine lobide bekleyeceğini gösterir.
    en: His sister is calling, and she will wait in the lobby, not at the museum.
    voice: female
  - id: q27
    skill: listening
    audioText: Your manager promised to phone yesterday, and I'm still waiting. That's what really bothers me. I can put up with a small room and some traffic noise.
    prompt: What annoys this guest most?
    answer: The manager hasn't been in touch.
    distractors:
      - The refund hasn't arrived.
      - The room hasn't been changed.
      - The traffic is too noisy.
    tr: "\"That's what really bothers me\" asıl şikâyeti gösterir: Müdür söz verdiği hâlde aramamış. \"Put up with\" katlanmak demektir."
    en: "\"That's what really bothers me\" marks the main complaint: the promised call never came. \"Put up with\" means accept."
  - id: q28
    skill: listening
    audioText: Hello, this is cabin six one four. We have enough blankets now, thank you, but we could use two more pillows.
    prompt: What should the steward deliver, and where?
    answer: pillows to 614
    distractors:
      - pillows to 640
      - blankets to 614
      - blankets to 640
    tr: Battaniye yeterli, yastık isteniyor; kabin numarası altı-bir-dört.
    en: They have enough blankets and need pillows. The cabin is six one four.
  - id: q29
    skill: listening
    audioText: Not now, please, the baby's asleep. But don't leave it until this evening. Could you come while we're having lunch?
    prompt: When may the steward clean this cabin?
    answer: at lunchtime
    distractors:
      - in an hour
      - this evening
      - tomorrow morning
    tr: Bebek şu an uyuyor; aile öğle yemeğindeyken kabin temizlenebilir.
    en: The baby is asleep now, and the family will be out at lunch.
  - id: q30
    skill: listening
    audioText: The shower is nice and hot, but the water doesn't go down. After two minutes, it's up to my ankles.
    prompt: What does the guest say about the shower?
    answer: The water is hot enough.
    distractors:
      - The water only drips out.
      - The water leaks onto the floor.
      - The water turns cold quickly.
    tr: Su sıcak; sorun, suyun giderden akmaması.
    en: The water is "nice and hot". The problem is that it doesn't go down.
  - id: q31
    skill: listening
    audioText: The jacket is perfectly clean. It just needs to be ironed. These shirts need washing, and one has lost a button.
    prompt: What does the guest say about the shirts?
    answer: One of them is missing a button.
    distractors:
      - One of them has a wine stain.
      - They only need to be ironed.
      - They are needed by tonight.
    tr: Gömlekler yıkanacak ve birinin düğmesi kopmuş; yalnızca ütülenecek olan ceket.
    en: The shirts need washing, and one has lost a button. Only the jacket just needs ironing.
  - id: q32
    skill: listening
    audioText: The bed looks perfect, but look under the desk. That wastebasket is still full. The mirror is spotless, though, and the towels are all there.
    prompt: What did the room attendant forget?
    answer: to empty the trash
    distractors:
      - to wipe the mirror
      - to dust the desk
      - to bring towels
    tr: Yatak, ayna ve havlular tamam; çöp sepeti ise hâlâ dolu.
    en: Everything is fine except the wastebasket, which is still full.
  - id: q33
    skill: listening
    audioText: Leave the carpet for later and start with the suite. The manager says the guests landed ahead of schedule, and they're already in a taxi.
    prompt: Where are the guests for the suite right now?
    answer: on the road
    distractors:
      - on the plane
      - in the lobby
      - at the airport
    tr: Uçakları planlanandan önce (ahead of schedule) inmiş; şu anda taksideler, yani yoldalar.
    en: They landed early and are "already in a taxi", so they are on the road.
  - id: q34
    skill: listening
    audioText: Go ahead and do the bed and the bathroom, and the desk if you have time. I'd rather you didn't touch the nightstand, though.
    prompt: Which part of the room should the attendant leave alone?
    answer: the nightstand
    distractors:
      - the bathroom
      - the desk
      - the bed
    tr: "\"I'd rather you didn't touch\" kibarca \"dokunmayın\" demektir; söz konusu yer komodin (nightstand)."
    en: "\"I'd rather you didn't touch\" politely asks you to leave the nightstand as it is."
  - id: q35
    skill: listening
    audioText: For exercise, for exercise. Fire in the laundry on deck three. Galley team, assemble on deck five and wait for instructions.
    prompt: Where is the fire in this drill?
    answer: deck 3, laundry
    distractors:
      - deck 3, galley
      - deck 5, laundry
      - deck 5, galley
    tr: Yangın üçüncü güvertedeki çamaşırhanede; ekip beşinci güvertede toplanıyor.
    en: The fire is in the laundry on deck three. Deck five is where the galley team meets.
  - id: q36
    skill: listening
    audioText: There is smoke on the midship stairs, and the port side is closed. Send all passengers along the starboard side to the forward stairs.
    prompt: What does the announcement say about the port side?
    answer: It has been closed off.
    distractors:
      - It has smoke on it.
      - It is the route to use.
      - It is for crew only.
    tr: İskele tarafı kapalı; duman orta merdivende, yolcular sancak tarafından gidecek.
    en: The port side is closed. The smoke is on the midship stairs.
  - id: q37
    skill: listening
    audioText: Today's safety training is for everyone who signed on this week. Lifeboat teams and the rest of housekeeping will have theirs tomorrow.
    prompt: Who has safety training tomorrow?
    answer: the lifeboat teams
    distractors:
      - the fire teams
      - crew who joined this week
      - the galley crew
    tr: Filika ekiplerinin eğitimi yarın. Bu hafta gemiye katılanlarınki (signed on) ise bugün.
    en: The lifeboat teams "will have theirs tomorrow". Crew who signed on, or joined, this week train today.
  - id: q38
    skill: listening
    audioText: It fits me well, the straps are fine and the whistle's there. But when the officer tested the light, it wouldn't come on.
    prompt: What is wrong with this life jacket?
    answer: The light does not work.
    distractors:
      - The whistle is missing.
      - A strap is torn.
      - It is the wrong size.
    tr: Kayışlar ve düdük sağlam; ışık yanmamış ("wouldn't come on").
    en: The straps and the whistle are fine, but the light wouldn't come on.
  - id: q39
    skill: listening
    audioText: Due to rough seas, we will not be calling at the island tomorrow and will spend the day at sea. Tonight's show will go ahead as planned.
    prompt: What will happen tomorrow?
    answer: The ship will stay at sea all day.
    distractors:
      - The ship will visit another island.
      - The ship will reach port late.
      - The postponed show will be held.
    tr: Adaya uğranmayacak ve gün denizde geçecek; gösteri bu akşam yapılıyor.
    en: The ship will skip the island and spend the day at sea. The show is tonight.
  - id: q40
    skill: listening
    audioText: Marco was carrying a box when he lost his footing on the wet floor. He can walk normally, but his wrist is badly swollen.
    prompt: What was Marco doing when he was injured?
    answer: carrying a box
    distractors:
      - mopping the floor
      - going down the stairs
      - reaching for a shelf
    tr: Marco kutu taşırken ıslak zeminde kaymış.
    en: He was carrying a box when he slipped on the wet floor.
  - id: q41
    skill: listening
    audioText: Bridge, this is station three. We have forty names on our list, and thirty-eight people are accounted for.
    prompt: How many people are present at this station?
    answer: "38"
    distractors:
      - "40"
      - "43"
      - "48"
    tr: Listede kırk kişi var; otuz sekizi istasyonda ("accounted for").
    en: There are forty names, and thirty-eight people are accounted for.
  - id: q42
    skill: listening
    audioText: We sail at six this evening. Guests have to be back by half past five, and crew one hour before the guests.
    prompt: By what time must the crew be back on board?
    answer: 4:30 p.m.
    distractors:
      - 5:00 p.m.
      - 5:30 p.m.
      - 6:30 p.m.
    tr: Misafirler beş buçukta dönecek; mürettebat bir saat önce, yani dört buçukta.
    en: Crew must return one hour before the guests' time of 5:30.
  - id: q43
    skill: grammar
    prompt: There ___ two clean bathrobes in your closet, madam.
    answer: are
    distractors:
      - is
      - be
      - has
    tr: '"Two bathrobes" çoğul olduğu için "there are" kullanılır.'
    en: '"Two bathrobes" is plural, so use "there are".'
  - id: q44
    skill: grammar
    prompt: Our pastry chef ___ fresh croissants every morning.
    answer: bakes
    distractors:
      - bake
      - baking
      - is bake
    tr: Her gün yapılan iş geniş zamanla anlatılır; tekil öznede fiil -s alır.
    en: A routine takes the present simple, with -s after a singular subject.
  - id: q45
    skill: grammar
    prompt: What time ___ the spa open on sea days?
    answer: does
    distractors:
      - do
      - has
      - are
    tr: Tekil özneyle geniş zaman sorusu does ile kurulur.
    en: A present simple question with a singular subject, such as "the spa", uses "does".
  - id: q46
    skill: grammar
    prompt: Would you like ___ extra shot in your latte?
    answer: an
    distractors:
      - a
      - many
      - a few
    tr: '"Extra" ünlü sesle başlar ve "shot" tekildir: an extra shot.'
    en: '"Shot" is singular, and "extra" starts with a vowel sound, so use "an".'
  - id: q47
    skill: grammar
    prompt: Mrs. Novak is at the desk. She says ___ key card has stopped working.
    answer: her
    distractors:
      - hers
      - she
      - him
    tr: İsimden önce iyelik sıfatı gelir; kadın için "her" kullanılır. "Hers" ardından isim almaz.
    en: Before a noun, use the possessive adjective "her". "Hers" stands alone, with no noun.
  - id: q48
    skill: grammar
    prompt: The captain's welcome party is ___ Tuesday evening.
    answer: "on"
    distractors:
      - in
      - at
      - to
    tr: 'Gün adı varsa "on" edatı kullanılır: on Tuesday evening.'
    en: Use "on" with the name of a day, even before "evening".
  - id: q49
    skill: grammar
    prompt: How ___ luggage are you taking ashore, sir?
    answer: much
    distractors:
      - many
      - few
      - lot of
    tr: Luggage sayılamaz; miktarı "how much" ile sorulur.
    en: Luggage is uncountable, so ask "how much".
  - id: q50
    skill: grammar
    prompt: Please use the other staircase. We ___ this one at the moment.
    answer: are cleaning
    distractors:
      - cleaning
      - cleans
      - are cleaned
    tr: Şu an süren bir iş, "am / is / are" ve -ing'li fiille anlatılır.
    en: An action in progress now takes "am", "is" or "are" with -ing.
  - id: q51
    skill: grammar
    prompt: The family in 212 ___ out two hours ago.
    answer: checked
    distractors:
      - has checked
      - checks
      - is checking
    tr: Ago bitmiş bir zamanı gösterir; past simple gerekir.
    en: '"Ago" points to a finished time, so use the past simple.'
  - id: q52
    skill: grammar
    prompt: Sorry, Chef, I didn't ___ the last order.
    answer: hear
    distractors:
      - heard
      - hearing
      - to hear
    tr: Didn't'ten sonra fiil yalın hâlde gelir.
    en: After "didn't", use the base form.
  - id: q53
    skill: grammar
    prompt: All galley staff must ___ closed shoes.
    answer: wear
    distractors:
      - to wear
      - wearing
      - wore
    tr: Must'tan sonra fiil to almadan, yalın hâlde gelir.
    en: '"Must" is followed by the base form, without "to".'
  - id: q54
    skill: grammar
    prompt: A balcony cabin is ___ than an inside one.
    answer: more expensive
    distractors:
      - most expensive
      - as expensive
      - the more expensive
    tr: Uzun sıfatlarda karşılaştırma "more … than" ile yapılır.
    en: Long adjectives form the comparative with "more … than".
  - id: q55
    skill: grammar
    prompt: Embarkation day is the ___ day of the whole cruise.
    answer: busiest
    distractors:
      - busier
      - most busiest
      - more busy
    tr: Busy sıfatının "en" biçimi busiest'tir; ayrıca most almaz.
    en: The superlative of "busy" is "busiest", without "most".
  - id: q56
    skill: grammar
    prompt: I'm sorry, we don't have ___ oat milk left.
    answer: any
    distractors:
      - "no"
      - none
      - many
    tr: Olumsuz cümlede any kullanılır; ikinci bir olumsuz sözcük eklenmez.
    en: Use "any" after a negative verb. "Many" does not go with an uncountable noun such as "milk".
  - id: q57
    skill: grammar
    prompt: That suitcase looks heavy. ___ I carry it for you?
    answer: Shall
    distractors:
      - Am
      - Would
      - Have
    tr: Yardım teklif ederken "Shall I …?" denir.
    en: '"Shall I …?" makes an offer.'
  - id: q58
    skill: grammar
    prompt: Is this scarf ___, madam? It was under your chair.
    answer: yours
    distractors:
      - your
      - you
      - yourself
    tr: Arkasından isim gelmiyorsa yours kullanılır.
    en: With no noun after it, the possessive is "yours". "Your" needs a noun.
  - id: q59
    skill: grammar
    prompt: ___ touch that pan! The handle is very hot.
    answer: Don't
    distractors:
      - Not
      - "No"
      - Doesn't
    tr: Olumsuz emir "Don't + fiil" ile kurulur.
    en: A negative command starts with "Don't" and the base form.
  - id: q60
    skill: grammar
    prompt: Carry these champagne glasses ___, please. They break easily.
    answer: carefully
    distractors:
      - careful
      - more careful
      - carefulness
    tr: "Bir işin nasıl yapıldığını zarf anlatır: carefully."
    en: "An adverb says how you do something: carefully."
  - id: q61
    skill: grammar
    prompt: The Wilsons have just sat down. Could you take ___ the wine list?
    answer: them
    distractors:
      - they
      - their
      - to they
    tr: "Fiilden sonra nesne zamiri gelir: them."
    en: After a verb, use the object pronoun "them". "They" is only a subject.
  - id: q62
    skill: grammar
    prompt: Would you like ___ the dessert menu?
    answer: to see
    distractors:
      - seeing
      - see
      - that you see
    tr: '"Would like"tan sonra to + fiil gelir.'
    en: '"Would like" is followed by "to" and the base form.'
  - id: q63
    skill: grammar
    prompt: I have worked as a bartender ___ 2019.
    answer: since
    distractors:
      - for
      - during
      - ago
    tr: Başlangıç noktası since ile, süre ise for ile verilir.
    en: '"Since" gives the starting point. "For" gives a length of time.'
  - id: q64
    skill: grammar
    prompt: Have you ___ the ice to the pool bar yet?
    answer: taken
    distractors:
      - took
      - take
      - taking
    tr: "Present perfect, have + fiilin üçüncü hâliyle kurulur: taken."
    en: "The present perfect needs the past participle: taken."
  - id: q65
    skill: grammar
    prompt: If the sea ___ rough tomorrow, we will close the pool.
    answer: is
    distractors:
      - will be
      - would be
      - is being
    tr: Gelecekle ilgili koşulda if'ten sonra geniş zaman kullanılır.
    en: In a real future condition, use the present simple after "if", not "will".
  - id: q66
    skill: grammar
    prompt: The sheets ___ every third day on this ship.
    answer: are changed
    distractors:
      - are change
      - changing
      - is changed
    tr: Çarşafları başkası değiştirir; çoğul özneyle edilgen yapı "are + üçüncü hâl"dir.
    en: Someone else changes the sheets, so use the passive. A plural subject takes "are" and the past participle.
  - id: q67
    skill: grammar
    prompt: I ___ a tray of drinks when the ship suddenly rolled.
    answer: was carrying
    distractors:
      - was carry
      - am carrying
      - was carried
    tr: Geçmişte sürerken kesilen iş was/were + -ing ile anlatılır.
    en: An action in progress at a past moment takes "was" or "were" with -ing.
  - id: q68
    skill: grammar
    prompt: The gentleman ___ ordered the lobster has moved to table six.
    answer: who
    distractors:
      - which
      - whose
      - he
    tr: Hangi kişiden söz edildiği "who" ile belirtilir; "which" nesneler içindir.
    en: Use "who" to say which person you mean. "Which" is for things.
  - id: q69
    skill: grammar
    prompt: Would you mind ___ in the lounge for a few minutes?
    answer: waiting
    distractors:
      - to wait
      - wait
      - to waiting
    tr: '"Would you mind"dan sonra fiil -ing alır.'
    en: '"Would you mind" is followed by the -ing form.'
  - id: q70
    skill: grammar
    prompt: The shuttle is free, so you ___ buy a ticket.
    answer: don't have to
    distractors:
      - don't must
      - haven't to
      - not need to
    tr: Gerek olmadığını "don't have to" anlatır.
    en: "\"Don't have to\" means that it is not necessary."
  - id: q71
    skill: grammar
    prompt: Could you tell me where ___, sir?
    answer: your cabin is
    distractors:
      - is your cabin
      - your cabin
      - does your cabin
    tr: '"Could you tell me" ile başlayan dolaylı soruda düz cümle sırası kullanılır: önce özne, sonra fiil.'
    en: 'After "Could you tell me", use statement order: first the subject, then the verb.'
  - id: q72
    skill: grammar
    prompt: This soup isn't ___ to serve. Put it back on the stove.
    answer: hot enough
    distractors:
      - enough hot
      - too much hot
      - as hot
    tr: "Enough sıfattan sonra gelir: hot enough."
    en: '"Enough" comes after an adjective: hot enough.'
  - id: q73
    skill: grammar
    prompt: You ordered the sparkling water, ___ you, sir?
    answer: didn't
    distractors:
      - don't
      - weren't
      - aren't
    tr: Past simple olumlu cümlenin onay sorusu "didn't you" olur.
    en: A positive past simple sentence takes the tag "didn't you".
  - id: q74
    skill: grammar
    prompt: Always sanitize the board after ___ raw chicken.
    answer: cutting
    distractors:
      - cut
      - to cut
      - you cutting
    tr: After edatından sonra özne yoksa fiil -ing alır.
    en: Here "after" is a preposition, so the verb that follows it takes -ing.
  - id: q75
    skill: grammar
    prompt: The supervisor told me ___ the two chemicals.
    answer: not to mix
    distractors:
      - don't mix
      - not mixing
      - to don't mix
    tr: Aktarılan olumsuz emir "told + kişi + not to + fiil" biçimindedir.
    en: A reported negative command uses "not to" and the verb.
  - id: q76
    skill: grammar
    prompt: I'll call you as soon as your room ___ ready.
    answer: is
    distractors:
      - will be
      - would be
      - be
    tr: '"As soon as"ten sonra gelecek için geniş zaman kullanılır.'
    en: After "as soon as", the present simple refers to the future.
  - id: q77
    skill: grammar
    prompt: The night auditor is responsible ___ closing the day's accounts.
    answer: for
    distractors:
      - of
      - from
      - about
    tr: '"-den sorumlu" İngilizcede "responsible for"dur; from kullanılmaz.'
    en: The adjective "responsible" takes "for", not "of" or "from".
  - id: q78
    skill: grammar
    prompt: We have only ___ bottles of rosé left, so order some more.
    answer: a few
    distractors:
      - a little
      - much
      - any
    tr: Sayılabilen çoğul isimlerle a few kullanılır.
    en: Use "a few" with plural countable nouns. "A little" is for uncountable nouns.
  - id: q79
    skill: grammar
    prompt: The guests felt very ___ when the excursion was canceled.
    answer: disappointed
    distractors:
      - disappoint
      - disappointment
      - disappointing
    tr: Kişinin ne hissettiğini -ed ile biten sıfat anlatır. "Disappointing" ise bu duyguya yol açan şeyi niteler.
    en: '"Disappointed" says how someone feels. "Disappointing" describes the thing that causes the feeling.'
  - id: q80
    skill: grammar
    prompt: The new cook cut ___ while he was opening oysters.
    answer: himself
    distractors:
      - his self
      - itself
      - his own
    tr: "Özne ile nesne aynı kişiyse dönüşlü zamir kullanılır: himself."
    en: The subject and the object are the same man, so use "himself".
  - id: q81
    skill: grammar
    prompt: Crew members aren't allowed ___ the guest elevators.
    answer: to use
    distractors:
      - use
      - for using
      - that they use
    tr: '"Be allowed"dan sonra to + fiil gelir.'
    en: '"Be allowed" is followed by "to" and the base form.'
  - id: q82
    skill: grammar
    prompt: The sun deck is closed ___ the low bridges ahead.
    answer: because of
    distractors:
      - because
      - even though
      - so that
    tr: İsimden önce "because of", cümleden önce because gelir.
    en: Use "because of" before a noun phrase. "Because" alone needs a subject and a verb.
  - id: q83
    skill: grammar
    prompt: Please hand in your laundry ___ nine o'clock at the latest.
    answer: by
    distractors:
      - until
      - since
      - in
    tr: Son teslim zamanı by ile söylenir; until süren durumlar içindir.
    en: '"By" gives a deadline. "Until" is for something that continues.'
  - id: q84
    skill: grammar
    prompt: Let me ___ you to your table, Mr. Okafor.
    answer: show
    distractors:
      - to show
      - showing
      - shown
    tr: '"Let me"den sonra fiil yalın hâlde gelir.'
    en: '"Let me" is followed by the base form.'
  - id: q85
    skill: grammar
    prompt: If we ___ a free suite, I would move you right away, but the ship is full.
    answer: had
    distractors:
      - have
      - will have
      - are having
    tr: Şu an gerçek olmayan koşulda if'ten sonra geçmiş zaman kullanılır.
    en: An unreal present condition takes the past form after "if".
  - id: q86
    skill: grammar
    prompt: By the time the couple reached the pier, the ship ___.
    answer: had sailed
    distractors:
      - has sailed
      - sails
      - had sail
    tr: Geçmişteki bir andan önce biten iş past perfect ile anlatılır.
    en: The past perfect shows what happened before another past event.
  - id: q87
    skill: grammar
    prompt: Your cabin ___ right now, so it will be ready in ten minutes.
    answer: is being vacuumed
    distractors:
      - being vacuumed
      - is vacuuming
      - is been vacuumed
    tr: Şu an süren edilgen iş "is being + üçüncü hâl" ile kurulur.
    en: A passive action in progress uses "is being" and the past participle.
  - id: q88
    skill: grammar
    prompt: The ice cream has melted. Someone ___ the freezer open last night.
    answer: must have left
    distractors:
      - must leave
      - must left
      - must had left
    tr: Geçmişle ilgili güçlü tahmin "must have + üçüncü hâl" ile yapılır.
    en: '"Must have" and the past participle make a deduction about the past.'
  - id: q89
    skill: grammar
    prompt: If you had told us about the leak yesterday, we ___ it before the carpet got wet.
    answer: would have fixed
    distractors:
      - will have fixed
      - had been fixing
      - would be fixed
    tr: Geçmişte gerçekleşmemiş koşulun sonucu "would have + üçüncü hâl"dir.
    en: The result of an unreal past condition uses "would have" and the past participle.
  - id: q90
    skill: grammar
    prompt: I'll have your bags ___ up to your room immediately.
    answer: sent
    distractors:
      - send
      - to send
      - sending
    tr: Bir işi başkasına yaptırmak "have + nesne + üçüncü hâl" ile anlatılır.
    en: '"Have something done" takes the past participle.'
  - id: q91
    skill: grammar
    prompt: After three contracts, I'm used to ___ split shifts.
    answer: working
    distractors:
      - work
      - worked
      - have worked
    tr: '"Be used to" (alışkın olmak) kalıbından sonra fiil -ing alır.'
    en: '"Be used to" is followed by the -ing form.'
  - id: q92
    skill: grammar
    prompt: ___ being short of staff, the restaurant opened on time.
    answer: Despite
    distractors:
      - Although
      - However
      - Even
    tr: Karşıtlık bildirirken -ing'den önce despite gelir; although tam cümle ister.
    en: '"Despite" goes before an -ing form or a noun. "Although" is normally followed by a subject and a verb.'
  - id: q93
    skill: grammar
    prompt: I can't give you a new key ___ you show me some identification.
    answer: unless
    distractors:
      - without
      - otherwise
      - despite
    tr: Unless "-medikçe" demektir ve ardından tam cümle gelir.
    en: '"Unless" means "if not" and introduces a full clause. "Without" cannot do that.'
  - id: q94
    skill: grammar
    prompt: That's the lady ___ suitcase went to the wrong deck.
    answer: whose
    distractors:
      - who
      - who her
      - which
    tr: Sahiplik bildiren ilgi sözcüğü whose'dur.
    en: '"Whose" shows who something belongs to.'
  - id: q95
    skill: grammar
    prompt: The man at table twelve ___ for his starter since eight o'clock.
    answer: has been waiting
    distractors:
      - has been waited
      - is waiting
      - waits
    tr: Geçmişte başlayıp hâlâ süren iş, "since" ile birlikte "has been + -ing" ister; Türkçedeki "bekliyor"a bakıp "is waiting" demeyin.
    en: With "since", an action that started earlier and still continues takes "has been" and -ing, not "is waiting".
  - id: q96
    skill: grammar
    prompt: A caller asked me ___ the hotel had parking for a van.
    answer: whether
    distractors:
      - that
      - what
      - does
    tr: Aktarılan evet/hayır sorusu whether ya da if ile bağlanır.
    en: A reported yes/no question starts with "whether" or "if".
  - id: q97
    skill: grammar
    prompt: The inspectors are on board, so you'd better ___ those containers now.
    answer: label
    distractors:
      - to label
      - labeling
      - labeled
    tr: '"Had better"dan sonra fiil to almaz.'
    en: '"Had better" is followed by the base form.'
  - id: q98
    skill: grammar
    prompt: We apologize for ___ you about the change of berth earlier.
    answer: not informing
    distractors:
      - not to inform
      - don't inform
      - no inform
    tr: For edatından sonra -ing gelir; olumsuzluk için önüne not konur.
    en: After "for", use the -ing form. Put "not" before it for the negative.
  - id: q99
    skill: grammar
    prompt: It was ___ rough crossing that half of the tables stayed empty.
    answer: such a
    distractors:
      - so
      - such
      - too much
    tr: '"Sıfat + tekil isim + that" yapısından önce "such a" gelir.'
    en: Use "such a" before an adjective and a singular countable noun.
  - id: q100
    skill: vocabulary
    prompt: Serve the soup with a ___, so that every bowl gets the same amount.
    answer: ladle
    distractors:
      - whisk
      - grater
      - spatula
    tr: Ladle kepçedir; whisk çırpıcı, grater rende demektir.
    en: A ladle is a deep spoon with a long handle for serving soup.
  - id: q101
    skill: vocabulary
    prompt: "The salmon comes with one ___ dish: fries, rice or spinach."
    answer: side
    distractors:
      - edge
      - near
      - next
    tr: Garnitür İngilizcede "side dish"tir.
    en: A "side dish" is a smaller dish that is served with the main course.
  - id: q102
    skill: vocabulary
    prompt: We're paying separately. Could you ___ the check, please?
    answer: split
    distractors:
      - crack
      - slice
      - spread
    tr: Hesabı bölmek "split the check" kalıbıyla söylenir.
    en: To split the check is to divide it between people.
  - id: q103
    skill: vocabulary
    prompt: I can't chew this beef. It's really ___.
    answer: tough
    distractors:
      - tender
      - strong
      - ripe
    tr: Çiğnenmesi zor et için tough denir; tender bunun tersidir.
    en: Tough meat is hard to chew. Tender is the opposite.
  - id: q104
    skill: vocabulary
    prompt: These rolls are from yesterday, and they've gone hard and ___.
    answer: stale
    distractors:
      - sour
      - flat
      - soggy
    tr: Bayat ekmek için stale kullanılır.
    en: Bread that is old and hard is stale.
  - id: q105
    skill: vocabulary
    prompt: We open in twenty minutes, so please ___ the tables for dinner.
    answer: set
    distractors:
      - put
      - fit
      - build
    tr: Sofra kurmak "set the table" kalıbıyla söylenir.
    en: To set a table is to put the cutlery, glasses and napkins on it.
  - id: q106
    skill: vocabulary
    prompt: There is no charge for the fruit basket. It's ___.
    answer: complimentary
    distractors:
      - complicated
      - compulsory
      - comprehensive
    tr: Complimentary "ücretsiz, ikram" demektir.
    en: Complimentary means given free of charge.
  - id: q107
    skill: vocabulary
    prompt: I can't open this wine. Can you lend me your ___?
    answer: corkscrew
    distractors:
      - screwdriver
      - coaster
      - strainer
    tr: Corkscrew tirbuşondur; coaster bardak altlığı, strainer süzgeçtir.
    en: A corkscrew pulls the cork out of a bottle.
  - id: q108
    skill: vocabulary
    prompt: No ice and no water in my bourbon, please. I drink it ___.
    answer: neat
    distractors:
      - tidy
      - raw
      - blank
    tr: Buzsuz ve susuz, sek içki için neat denir.
    en: A spirit served with nothing added is "neat". "Tidy" describes a room, not a drink.
  - id: q109
    skill: vocabulary
    prompt: This tonic has no bubbles at all. It's completely ___.
    answer: flat
    distractors:
      - level
      - low
      - smooth
    tr: Gazı kaçmış içecek için flat kullanılır.
    en: A fizzy drink that has lost its gas is flat.
  - id: q110
    skill: vocabulary
    prompt: Finally, ___ the cocktail with a cherry and a slice of orange.
    answer: garnish
    distractors:
      - furnish
      - polish
      - varnish
    tr: Garnish, yemeği ya da içkiyi süslemek demektir.
    en: To garnish is to decorate food or a drink.
  - id: q111
    skill: vocabulary
    prompt: We've ___ out of mint, so I can't make any more mojitos.
    answer: run
    distractors:
      - put
      - fallen
      - ended
    tr: '"Run out of" bir şeyin tükenmesi demektir.'
    en: To run out of something is to have none left.
  - id: q112
    skill: vocabulary
    prompt: No draft beer is coming out of the tap. I need to change the ___.
    answer: keg
    distractors:
      - jug
      - cork
      - carton
    tr: Fıçı bira keg denen metal fıçıdan gelir.
    en: Draft beer comes from a metal barrel called a keg.
  - id: q113
    skill: vocabulary
    prompt: When the pasta is cooked, ___ it in a colander.
    answer: drain
    distractors:
      - spill
      - leak
      - drip
    tr: Drain suyunu süzmek demektir.
    en: To drain food is to let the water run off it.
  - id: q114
    skill: vocabulary
    prompt: Turn the heat down and let the stock ___ gently for two hours.
    answer: simmer
    distractors:
      - grill
      - toast
      - sprinkle
    tr: Simmer kısık ateşte hafifçe kaynamak demektir.
    en: To simmer is to cook a liquid just below boiling.
  - id: q115
    skill: vocabulary
    prompt: The shrimp are still frozen. Let them ___ in the fridge overnight.
    answer: thaw
    distractors:
      - melt
      - dissolve
      - rise
    tr: Donmuş gıdanın çözülmesi thaw'dur; melt eriyip sıvı olmaktır.
    en: Frozen food thaws. Something that melts becomes liquid.
  - id: q116
    skill: vocabulary
    prompt: This knife is too ___ to cut tomatoes. Please sharpen it.
    answer: blunt
    distractors:
      - mild
      - bland
      - shallow
    tr: Kör bıçak için blunt ya da dull denir.
    en: A blunt knife is not sharp.
  - id: q117
    skill: vocabulary
    prompt: Add the water to the flour and ___ the dough by hand for ten minutes.
    answer: knead
    distractors:
      - peel
      - carve
      - poach
    tr: Knead hamur yoğurmak demektir.
    en: To knead is to press and fold dough.
  - id: q118
    skill: vocabulary
    prompt: Juice from raw meat can ___ salads and make guests sick.
    answer: contaminate
    distractors:
      - concentrate
      - compensate
      - disinfect
    tr: Contaminate mikrop bulaştırmak, kirletmek demektir.
    en: To contaminate food is to make it unsafe with germs or dirt.
  - id: q119
    skill: vocabulary
    prompt: Please ___ out this registration form and sign at the bottom.
    answer: fill
    distractors:
      - pour
      - load
      - put
    tr: Form doldurmak "fill out" (İngiliz İngilizcesinde "fill in") ile söylenir.
    en: To fill out a form is to write your details on it.
  - id: q120
    skill: vocabulary
    prompt: The tour was canceled, so you will get a full ___ on your card.
    answer: refund
    distractors:
      - recipe
      - refill
      - repair
    tr: Refund para iadesi demektir.
    en: A refund is money that is paid back.
  - id: q121
    skill: vocabulary
    prompt: Hold the line, please. I'll put you ___ to the spa.
    answer: through
    distractors:
      - across
      - along
      - throughout
    tr: Telefonda bağlamak "put someone through" ile söylenir.
    en: To put a caller through is to connect the call.
  - id: q122
    skill: vocabulary
    prompt: I'm sorry, we have no ___ tonight. Every room is taken.
    answer: vacancies
    distractors:
      - vacations
      - occupations
      - emptiness
    tr: Vacancy boş oda demektir; vacation ise tatildir.
    en: A vacancy is an available room. A vacation is time away from work.
  - id: q123
    skill: vocabulary
    prompt: Today's exchange ___ is shown on the screen behind me.
    answer: rate
    distractors:
      - fare
      - wage
      - grade
    tr: Döviz kuru "exchange rate"tir.
    en: The exchange rate is the value of one currency in another.
  - id: q124
    skill: vocabulary
    prompt: I don't know why you were charged twice, but I'll look ___ it right away.
    answer: into
    distractors:
      - like
      - up to
      - down on
    tr: '"Look into" bir sorunu araştırmak demektir.'
    en: To look into a problem is to investigate it.
  - id: q125
    skill: vocabulary
    prompt: I have six dresses for the closet. Could you bring me more ___?
    answer: hangers
    distractors:
      - handles
      - hinges
      - curtains
    tr: Hanger elbise askısıdır; handle kulp, hinge menteşedir.
    en: Clothes hang on hangers in a closet.
  - id: q126
    skill: vocabulary
    prompt: The coffee left a brown ___ on the pillowcase.
    answer: stain
    distractors:
      - crack
      - scratch
      - dent
    tr: Stain lekedir; crack çatlak, scratch çizik, dent göçük demektir.
    en: A stain is a mark left by a liquid.
  - id: q127
    skill: vocabulary
    prompt: The bedside lamp isn't working. I think it needs a new ___.
    answer: bulb
    distractors:
      - bolt
      - bead
      - bucket
    tr: Bulb ampul demektir.
    en: The bulb is the glass part of a lamp that gives light.
  - id: q128
    skill: vocabulary
    prompt: This cleaner is too strong to use as it is. ___ it with water first.
    answer: Dilute
    distractors:
      - Delete
      - Divide
      - Deliver
    tr: Dilute su katarak seyreltmek demektir.
    en: To dilute a liquid is to make it weaker with water.
  - id: q129
    skill: vocabulary
    prompt: Don't go into 305 yet. It's still ___; the guests leave at noon.
    answer: occupied
    distractors:
      - vacant
      - employed
      - abandoned
    tr: İçinde misafir kalan oda occupied, boş oda vacant'tır.
    en: A room with guests staying in it is occupied.
  - id: q130
    skill: vocabulary
    prompt: Guests walk down the ___ to get from the ship to the pier.
    answer: gangway
    distractors:
      - galley
      - porthole
      - funnel
    tr: Gangway gemiyle kıyı arasındaki iskeledir; galley mutfak, porthole lombozdur.
    en: The gangway is the walkway between the ship and the shore.
  - id: q131
    skill: vocabulary
    prompt: It isn't a real emergency, madam. The crew is just having a fire ___.
    answer: drill
    distractors:
      - trick
      - repeat
      - habit
    tr: Tatbikat İngilizcede drill'dir.
    en: A drill is a practice for an emergency.
  - id: q132
    skill: vocabulary
    prompt: The ship is moving a lot, so hold the ___ when you use the stairs.
    answer: handrail
    distractors:
      - handbrake
      - handbook
      - handlebar
    tr: Handrail merdiven korkuluğu, tırabzan demektir.
    en: A handrail is the long bar that you hold beside stairs.
  - id: q133
    skill: vocabulary
    prompt: A cable across the corridor is a trip ___. Someone could fall.
    answer: hazard
    distractors:
      - damage
      - injury
      - caution
    tr: Hazard tehlike kaynağıdır; "trip hazard" takılıp düşme tehlikesi demektir.
    en: A hazard is something that can cause an accident.
  - id: q134
    skill: vocabulary
    prompt: The cruise ends tomorrow, and all guests must ___ by nine and collect their bags ashore.
    answer: disembark
    distractors:
      - dismiss
      - discharge
      - disconnect
    tr: Disembark gemiden inmek demektir.
    en: To disembark is to leave a ship.
  - id: q135
    skill: numbers
    prompt: The second seating begins at a quarter to nine. Which time is that?
    answer: "8:45"
    distractors:
      - "9:15"
      - "9:45"
      - "8:15"
    tr: '"A quarter to nine" dokuza çeyrek var demektir.'
    en: A quarter to nine is fifteen minutes before nine.
  - id: q136
    skill: numbers
    prompt: Your schedule says that you start at 17:30. How do you say this time?
    answer: half past five
    distractors:
      - half past six
      - half past seven
      - five past half
    tr: "17.30 akşam beş buçuktur: half past five."
    en: 17:30 is 5:30 p.m., or half past five.
  - id: q137
    skill: numbers
    prompt: A guest wants a wake-up call at twenty-five past six. What do you enter?
    answer: "6:25"
    distractors:
      - "5:35"
      - "6:35"
      - "5:25"
    tr: 'Past "geçe" demektir: altıyı yirmi beş geçe.'
    en: '"Past" means after the hour: twenty-five minutes after six.'
  - id: q138
    skill: numbers
    prompt: The bar check shows $13.50. What do you tell the guest?
    answer: thirteen fifty
    distractors:
      - thirty fifteen
      - thirteen fifteen
      - thirty fifty
    tr: 13 thirteen, 50 fifty diye okunur.
    en: 13 is thirteen and 50 is fifty.
  - id: q139
    skill: numbers
    prompt: The final bill is one thousand two hundred and nineteen euros. Which figure is that?
    answer: €1,219
    distractors:
      - €1,290
      - €2,119
      - €2,190
    tr: Nineteen 19, ninety 90 demektir.
    en: '"One thousand two hundred" is 1,200. "Nineteen" is 19; 90 would be "ninety".'
  - id: q140
    skill: numbers
    prompt: 'A booking starts on May 23. You say: "You arrive on the ___ of May."'
    answer: twenty-third
    distractors:
      - twenty-three
      - twentieth-third
      - twenty-thirty
    tr: "Tarihlerde sıra sayısı kullanılır; yalnızca son sözcük değişir: twenty-third."
    en: Dates use ordinal numbers, and only the last word changes.
  - id: q141
    skill: numbers
    prompt: It is Monday. A guest is leaving the day after tomorrow. Which day is that?
    answer: Wednesday
    distractors:
      - Tuesday
      - Thursday
      - next Monday
    tr: '"The day after tomorrow" öbür gün demektir: çarşamba.'
    en: The day after tomorrow is two days from today.
  - id: q142
    skill: numbers
    prompt: The chef asks for two and a half dozen eggs. How many do you bring?
    answer: "30"
    distractors:
      - "25"
      - "18"
      - "36"
    tr: Dozen düzinedir (12); iki buçuk düzine 30 eder.
    en: A dozen is 12, so two and a half dozen is 30.
  - id: q143
    skill: numbers
    prompt: The recipe says "3/4 liter of cream". How do you say the amount?
    answer: three quarters of a liter
    distractors:
      - three liters and a quarter
      - a third of four liters
      - three or four liters
    tr: 3/4 "three quarters" diye okunur.
    en: The fraction 3/4 is three quarters.
  - id: q144
    skill: numbers
    prompt: The freezer display shows -18 °C. What do you report?
    answer: minus eighteen degrees
    distractors:
      - minus eighty degrees
      - eighteen degrees above zero
      - eighty degrees above zero
    tr: Eksi "minus", 18 "eighteen" diye okunur.
    en: The sign is read as "minus". 18 is "eighteen"; "eighty" is 80.
  - id: q145
    skill: numbers
    prompt: The extension for housekeeping is "four, double seven, oh". What do you dial?
    answer: "4770"
    distractors:
      - "4470"
      - "4700"
      - "4778"
    tr: '"Double seven" iki tane 7, "oh" ise sıfır demektir.'
    en: Double seven is 77, and "oh" is zero.
  - id: q146
    skill: numbers
    prompt: The tour leaves at 10:15 and lasts an hour and a half. When does it end?
    answer: at a quarter to twelve
    distractors:
      - at a quarter past twelve
      - at a quarter to eleven
      - at a quarter past eleven
    tr: "Bir buçuk saat sonra saat 11.45 olur: a quarter to twelve."
    en: Ninety minutes later it is 11:45, a quarter to twelve.
  - id: q147
    skill: reading
    passage: "Notice to all hotel crew: Thursday's drill has been moved from 10:30 to 9:30 a.m. Bring your life jacket and your emergency card. Crew who are serving guests at that time are excused, provided that they sign the safety officer's list in person. A message from a supervisor is not enough. They must attend Friday's 8 a.m. session instead. Afternoon shore leave is not affected."
    prompt: A waiter is serving breakfast during the drill. According to the notice, what must happen?
    answer: He gives his name himself, and he attends the following morning.
    distractors:
      - His supervisor gives his name, and he attends that afternoon.
      - His supervisor gives his name, and he attends the next morning.
      - He gives his name himself, and he attends that afternoon.
    tr: Serviste olanlar adlarını kendileri bildirir ve cuma sabahki oturuma katılır.
    en: Crew on duty must sign the list in person and attend on Friday morning.
  - id: q148
    skill: reading
    passage: "Handover, 3 p.m.: Ms. Ferris in 418 has complained twice about her air conditioning. A technician looked at it at 2 p.m., but the fan that he needs won't be delivered until tomorrow. I tried to block 520 for her, but it had already been sold. Please call her after six and tell her that the duty manager has agreed not to charge her for tonight."
    prompt: According to the handover note, what has been done for Ms. Ferris so far?
    answer: A part is on order, and a free night has been approved.
    distractors:
      - A part is on order, and another room is being held.
      - A part was changed, and a free night was approved.
      - A part was changed, and another room is being held.
    tr: Parça yarın gelecek; müdür bir gecenin ücretini almamayı kabul etmiş. Boş oda yok.
    en: The part comes tomorrow, and the duty manager has agreed not to charge for tonight.
  - id: q149
    skill: reading
    passage: "Memo on items left behind: If you find cash, jewelry or a passport after guests have checked out, do not move it. Call security from the cabin immediately. Open food and drinks should be thrown away. All other items, including electronic devices, must be bagged, marked with the cabin number and taken to the housekeeping office by the end of your shift."
    prompt: According to the memo, what must a steward do with a camera that a guest left behind?
    answer: bag it and take it to housekeeping
    distractors:
      - leave it there and call security
      - leave it there and call reception
      - bag it and take it to security
    tr: Güvenlik yalnızca nakit, takı ve pasaport için çağrılır; elektronik eşya torbalanıp kat hizmetleri ofisine götürülür.
    en: Security is called only for cash, jewelry and passports. Electronic devices go to the housekeeping office.
  - id: q150
    skill: vocabulary
    prompt: Rina is sick today. Can you ___ her shift until we find someone else?
    answer: cover
    distractors:
      - close
      - protect
      - wrap
    tr: '"Cover a shift" başkasının yerine vardiyaya girmek demektir.'
    en: To cover a shift is to work it for someone who is absent.
