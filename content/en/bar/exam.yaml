questions:
  - id: q1
    skill: listening
    audioText: A whiskey, please. I had a double last night, but a single is enough today. Plenty of ice.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: One whiskey on the rocks.
    distractors:
      - One whiskey, neat.
      - A double whiskey, neat.
      - A double whiskey on the rocks.
    tr: "Misafir tek ölçü ve bol buz istiyor: on the rocks."
    en: The guest wants a single, with ice.
  - id: q2
    skill: listening
    audioText: I'll have a large draft beer, please. Not the dark one, the other one.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: A pint of lager, coming right up.
    distractors:
      - A bottle of lager, coming right up.
      - A pint of dark beer, coming right up.
      - A bottle of dark beer, coming right up.
    tr: Draft fıçı biradır; misafir siyah olanı istemiyor.
    en: A large draft is a pint, and the guest doesn't want the dark one.
  - id: q3
    skill: listening
    audioText: I've chosen my drink, thanks. Could I have something salty to eat while I wait?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Sure, here are some pretzels.
    distractors:
      - Sure, here's a straw.
      - Sure, here's a coaster.
      - Sure, here's the menu.
    tr: Misafir tuzlu bir atıştırmalık istiyor.
    en: Pretzels are a salty snack.
  - id: q4
    skill: listening
    audioText: I like Cuban rum, and the price is fine. How long was this one kept in the barrel?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: It's seven years old.
    distractors:
      - It's made from sugarcane.
      - It comes from Cuba.
      - It's nine euros a glass.
    tr: Fıçıda ne kadar beklediği, yani romun yaşı soruluyor.
    en: The time in the barrel is the age of the rum.
  - id: q5
    skill: listening
    audioText: A cappuccino with regular milk, please. I'm half asleep, so can you make it extra strong?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course, I'll add a second shot.
    distractors:
      - Of course, I'll use oat milk.
      - Of course, I'll make it decaf.
      - Of course, I'll bring some sweetener.
    tr: Sert kahve için ikinci bir espresso eklenir.
    en: A second shot of espresso makes it stronger.
  - id: q6
    skill: listening
    audioText: I want a real cocktail, with alcohol. I don't like sugar or lemon. I love the taste of black coffee and tonic.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Then you'll like this one. It's quite bitter.
    distractors:
      - Then you'll like this one. It's nice and sour.
      - Then you'll like this one. It's sweet and creamy.
      - Then you'll like this one. It's alcohol-free.
    tr: Sade kahve ve tonik acımsıdır (bitter).
    en: Black coffee and tonic both taste bitter.
  - id: q7
    skill: listening
    audioText: Eggs and nuts are no problem for me, but I can't have dairy. Is there any in this cocktail?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, it has cream in it.
    distractors:
      - Yes, it has egg white in it.
      - Yes, it has almond syrup in it.
      - Yes, it has espresso in it.
    tr: Süt ürünü (dairy) soruluyor; krema bir süt ürünüdür.
    en: Cream is a dairy product.
  - id: q8
    skill: listening
    audioText: Both wines are dry, and they cost the same. Which one do most of your guests order?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: The Italian one is more popular.
    distractors:
      - The Italian one is drier.
      - The Italian one is cheaper.
      - The Italian one is older.
    tr: Misafirlerin çoğunun hangisini istediği soruluyor.
    en: The wine that most guests order is more popular.
  - id: q9
    skill: listening
    audioText: The champagne is nicely chilled, we all have our flutes, and the bottle is still closed. I think we're ready!
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Certainly. Shall I open it now?
    distractors:
      - Certainly. I'll bring two more flutes.
      - Certainly. I'll get an ice bucket.
      - Certainly. I'll top everyone up.
    tr: Kadehler ve soğuk şampanya hazır; şişe henüz açılmadı.
    en: Everything is ready, but the bottle is still closed.
  - id: q10
    skill: listening
    audioText: I know this one isn't in my package. Do I have to give you cash for it?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: No, I only need your cruise card.
    distractors:
      - No, it's part of your package.
      - No, the service charge is included.
      - No, happy hour ended at seven.
    tr: Nakit gerekip gerekmediği soruluyor; gemi kartı yeterli.
    en: The guest asks about cash, so say how to pay.
  - id: q11
    skill: listening
    audioText: That was our last drink. We're going to bed, so I'd like to pay for everything.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Sure, I'll close your tab now.
    distractors:
      - Sure, I'll open a tab for you.
      - Sure, I'll print another receipt.
      - Sure, I'll put her drink on your tab.
    tr: Misafir her şeyi ödeyip gitmek istiyor; hesap kapatılır.
    en: Paying for everything closes the tab.
  - id: q12
    skill: listening
    audioText: The drink tastes just right, but there's a greasy fingerprint here, on the inside.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Sorry about that. I'll give you a clean glass.
    distractors:
      - Sorry about that. I'll pour a fresh one from a new keg.
      - Sorry about that. I'll remake it with less ice.
      - Sorry about that. I'll remake it with gin.
    tr: İçecekte sorun yok; bardakta parmak izi var.
    en: The drink is fine, but the glass is dirty.
  - id: q13
    skill: listening
    audioText: I'm twenty-three. My passport is in the safe, but I have a picture of it on my phone. Is that okay?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'm sorry, I need to see the original.
    distractors:
      - Yes, a driver's license is fine.
      - It's twenty-one on this ship.
      - I'm sorry, he has to order it himself.
    tr: Telefondaki fotoğraf kimlik yerine geçmez; aslı gerekir.
    en: The guest offers a photo, and you need the real document.
  - id: q14
    skill: listening
    audioText: No more drinks or food for me. Where are my car keys? I'm going to drive back to my hotel.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Let me call you a taxi instead.
    distractors:
      - I can't serve you more, but how about a coffee?
      - I'll ask a colleague to walk you to your cabin.
      - The kitchen can still make you a sandwich.
    tr: Alkol almış misafir araba kullanmak istiyor; taksi önerilir.
    en: A guest who has been drinking plans to drive, so offer a taxi.
  - id: q15
    skill: listening
    audioText: Oh, you're closing? I still have half of my beer. Can I stay a few more minutes?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, you have time to finish it.
    distractors:
      - Last call is at half past twelve.
      - We open again at ten tomorrow.
      - The nightclub upstairs is still open.
    tr: Misafir birasını bitirmek için kalmak istiyor.
    en: The guest asks to stay and finish the beer.
  - id: q16
    skill: listening
    audioText: I'll drink it here at the counter, just with ice cubes. But can you make it with only pineapple and rum?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Sure, I'll leave out the coconut.
    distractors:
      - Sure, I'll pour it into a plastic cup.
      - Sure, I'll bring it to your lounge chair.
      - Sure, I'll make it frozen.
    tr: Misafir içinde yalnızca ananas ve rom istiyor.
    en: '"Only pineapple and rum" means no coconut.'
  - id: q17
    skill: listening
    audioText: Three shandies and a tonic, please. Sorry, she's changed her mind. One shandy less, and one more tonic.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: So that's two shandies and two tonics.
    distractors:
      - So that's two shandies and one tonic.
      - So that's one shandy and two tonics.
      - So that's three shandies and one tonic.
    tr: Üçten bir eksik iki shandy, birden bir fazla iki tonik eder.
    en: One less than three is two, and one more than one is two.
  - id: q18
    skill: listening
    audioText: Excuse me! Three people came to the bar after me, and they all have their drinks already.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'm sorry. You're next, I promise.
    distractors:
      - I'm sorry. It's quieter on the terrace.
      - I'm sorry. I'll wipe it right away.
      - I'm sorry. I'll find you another stool.
    tr: Misafir sırasının atlandığından yakınıyor.
    en: The guest is complaining about waiting for a turn.
  - id: q19
    skill: listening
    audioText: I feel fine, and nobody is bothering me. But I left my bag on this stool, and now it's gone.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Tell me what it looks like. I'll ask security to search.
    distractors:
      - Don't drink it. I'll keep it and call security.
      - Stay here by me. I'll ask security to speak to him.
      - Keep her sitting down. I'm calling the doctor.
    tr: Sorun kaybolan çanta; tarifi istenir.
    en: A bag is missing, so ask for a description.
  - id: q20
    skill: listening
    audioText: My son usually has apple juice, but today he wants orange. No cubes, please. He has a sore throat.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: One orange juice, without ice.
    distractors:
      - One orange juice, with ice.
      - One apple juice, without ice.
      - One apple juice, with ice.
    tr: Bugün portakal suyu istiyor; "no cubes" buzsuz demektir.
    en: He wants orange today, and "no cubes" means no ice.
  - id: q21
    skill: listening
    audioText: I'd like to make this cocktail at home. I know the recipe, but what do you pour it into at the end?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I serve it in a martini glass.
    distractors:
      - I stir it, so that it stays clear.
      - I use forty milliliters.
      - I press it gently with a muddler.
    tr: Kokteylin hangi bardağa konduğu soruluyor.
    en: '"What do you pour it into?" asks about the glass.'
  - id: q22
    skill: listening
    audioText: We can get these big beer brands at home. Do you have anything local?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, this one is made here in town.
    distractors:
      - Yes, a pitcher holds four glasses.
      - Yes, I can pour you a small taste.
      - Yes, we have one with no alcohol.
    tr: Local, o yörede üretilen demektir.
    en: A local beer is made in the area.
  - id: q23
    skill: listening
    audioText: Those were great. All five of us will have the same again, please.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Another round for everyone? Right away.
    distractors:
      - Just one more for you? Right away.
      - Only water for now? Right away.
      - The bill for the table? Right away.
    tr: "Beşi de aynısından istiyor: another round."
    en: The same again for the whole group is another round.
  - id: q24
    skill: listening
    audioText: I've measured the gin and I have the ice. Now I need to open this bottle of red wine.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Here's the corkscrew.
    distractors:
      - Here's the jigger.
      - Here's the strainer.
      - Here's the ice scoop.
    tr: Şarap şişesi tirbuşonla (corkscrew) açılır.
    en: You open wine with a corkscrew.
  - id: q25
    skill: listening
    audioText: We have plenty of limes, mint and cherries, but nothing to put in the dry martinis.
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Okay, I'll open more olives.
    distractors:
      - Okay, I'll cut more limes.
      - Okay, I'll wash more mint.
      - Okay, I'll get more cherries.
    tr: Diğer üçü bol; martini için zeytin gerekiyor.
    en: There is enough of the other three. Martinis need olives.
  - id: q26
    skill: listening
    audioText: The list says we still have three cases of tonic, but I can't see it anywhere.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: It's on the bottom shelf.
    distractors:
      - We have three cases left.
      - I ordered it yesterday.
      - It expires next month.
    tr: İş arkadaşınız toniği bulamıyor; yerini söylersiniz.
    en: Your coworker can't find the tonic, so say where it is.
  - id: q27
    skill: listening
    audioText: I'll do the floor and the ice, and the storeroom is locked. Can you check how much money we took?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Okay, I'll count the cash register.
    distractors:
      - Okay, I'll empty and clean the ice bin.
      - Okay, I'll mop behind the counter.
      - Okay, I'll lock up the storeroom.
    tr: Ne kadar para girdiğine bakmak için kasa sayılır.
    en: Checking the money means counting the register.
  - id: q28
    skill: listening
    audioText: The other glasses are clean and cold, but this one has a small piece missing from the edge.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: I'll throw it away right now.
    distractors:
      - I'll polish them again.
      - I'll bring another rack.
      - I'll put some in the fridge.
    tr: Kenarı kırık (chipped) bardak kullanılmaz, atılır.
    en: A chipped glass is dangerous and must go.
  - id: q29
    skill: listening
    audioText: I have the reason and the number of drinks for the logbook. When did you stop serving him?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: It was at about eleven thirty.
    distractors:
      - He was slurring and unsteady.
      - He had four beers in total.
      - He left with his brother.
    tr: '"When" saati sorar.'
    en: '"When" asks for the time.'
  - id: q30
    skill: listening
    audioText: This is security. We have the man, and we have the glass. Now tell me, what exactly did he do?
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: I saw him drop a pill in it.
    distractors:
      - He was wearing a black shirt.
      - I've put it behind the bar.
      - She's with her friend and the nurse.
    tr: Adamın ne yaptığı soruluyor.
    en: The officer asks about the man's action.
  - id: q31
    skill: listening
    audioText: The taste is perfect, and it's cold enough. But it looks empty without the orange slice on top.
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: "Got it: I'll add the garnish."
    distractors:
      - "Got it: less syrup next time."
      - "Got it: more syrup next time."
      - "Got it: I'll shake it for longer."
    tr: Eksik olan portakal dilimi, yani süsleme (garnish).
    en: The orange slice on top is the garnish.
  - id: q32
    skill: listening
    audioText: I thought we needed vodka, but I've found two bottles. The rum is fine too. It's the gin that's nearly finished.
    voice: female
    prompt: What does the bar need from the storeroom?
    instruction:
      tr: Bara depodan ne lazım?
    answer: gin
    distractors:
      - vodka
      - rum
      - brandy
    tr: Bitmek üzere olan cin.
    en: The gin is nearly finished.
  - id: q33
    skill: listening
    audioText: Happy hour is usually at five, but today we're starting thirty minutes early, because the ship sails at half past five.
    prompt: When does happy hour start today?
    instruction:
      tr: Happy hour bugün saat kaçta başlıyor?
    answer: at 4:30
    distractors:
      - at 4:00
      - at 5:00
      - at 5:30
    tr: Beşten otuz dakika öncesi 4.30'dur.
    en: Thirty minutes before five is 4:30.
  - id: q34
    skill: listening
    audioText: My friends are in four fifteen, but don't let them pay. Put it all on my cabin, five forty.
    voice: female
    prompt: Which cabin pays for the drinks?
    instruction:
      tr: İçecekler hangi kabinin hesabına yazılacak?
    answer: cabin 540
    distractors:
      - cabin 415
      - cabin 450
      - cabin 514
    tr: Ödeyen misafirin kabini five forty, yani 540.
    en: The speaker pays and is in cabin five forty.
  - id: q35
    skill: listening
    audioText: My husband and I will have mojitos, and my sister wants a beer. My mother is driving, so make hers without the rum.
    spokenText: My husband and I will have moe hee toes, and my sister wants a beer. My mother is driving, so make hers without the rum.
    voice: female
    prompt: Who is the mocktail for?
    instruction:
      tr: Alkolsüz kokteyl kimin için?
    answer: the speaker's mother
    distractors:
      - the speaker
      - the speaker's sister
      - the speaker's husband
    tr: Annesi araba kullanacağı için onunki romsuz olacak.
    en: The mother's drink has no rum.
  - id: q36
    skill: listening
    audioText: The house special still has grapefruit and ginger. But we've stopped using cinnamon, and we put in cucumber instead.
    voice: female
    prompt: What is new in the house special?
    instruction:
      tr: Barın özel kokteylinde yeni olan ne?
    answer: cucumber
    distractors:
      - ginger
      - grapefruit
      - cinnamon
    tr: Tarçının yerine salatalık konuyor.
    en: Cucumber has replaced the cinnamon.
  - id: q37
    skill: reading
    passage: "Dark Harbor: Shake the lime juice and syrup with ice and strain into a highball glass. Before you pour the rum slowly on top, fill the glass almost full with soda water. Do not stir."
    prompt: What do you add last?
    instruction:
      tr: En son ne eklersiniz?
    answer: the rum
    distractors:
      - the syrup
      - the soda water
      - the lime juice
    tr: '"Before you pour the rum" sodanın romdan önce konduğunu gösterir.'
    en: The soda water goes in before the rum.
  - id: q38
    skill: reading
    passage: "Always order enough to reach the par level. Vodka: par level 8. There are two full bottles on the shelf and one more under the counter."
    prompt: How many bottles of vodka must you order?
    instruction:
      tr: Kaç şişe votka sipariş etmelisiniz?
    answer: five
    distractors:
      - two
      - three
      - eight
    tr: Elde üç şişe var; sekize tamamlamak için beş gerekir.
    en: You have three bottles and need eight.
  - id: q39
    skill: reading
    passage: "Today's half-price offers: smoothies until 3:00, house wine from 3:00 to 5:00, and anything from the tap for the next two hours. After that, all rum cocktails."
    prompt: Which drink is half price at 6:30?
    instruction:
      tr: Saat 6.30'da hangi içecek yarı fiyatına?
    answer: draft beer
    distractors:
      - house wine
      - a mojito
      - a smoothie
    tr: 5.00 ile 7.00 arasında indirimli olan, musluktan verilen fıçı biradır.
    en: From 5:00 to 7:00 the offer is for drinks from the tap.
  - id: q40
    skill: reading
    passage: "Logbook, 11:20 p.m.: Just before last call, Mr. Dale asked for a brandy. His ID and his card were fine, but he couldn't speak clearly and nearly fell off his stool. I gave him water instead."
    prompt: Why did the bartender refuse service?
    instruction:
      tr: Barmen neden servis yapmadı?
    answer: The guest was intoxicated.
    distractors:
      - The guest had no photo ID.
      - The guest used another person's card.
      - The guest came after last call.
    tr: Düzgün konuşamaması ve dengesini yitirmesi sarhoşluk belirtisidir.
    en: Unclear speech and poor balance show that he was intoxicated.
  - id: q41
    skill: reading
    passage: "Every night: wipe the shelves and sanitize the ice bin. Wednesdays and Sundays: count the spirits. Once a week, after Sunday's count: clean the beer taps."
    prompt: Which job is done only on Sundays?
    instruction:
      tr: Hangi iş yalnızca pazar günleri yapılır?
    answer: cleaning the beer taps
    distractors:
      - sanitizing the ice bin
      - counting the spirits
      - wiping the shelves
    tr: Sayım çarşamba da yapılıyor; yalnızca pazar yapılan iş musluk temizliği.
    en: The count is on Wednesdays too. The taps are cleaned once a week.
  - id: q42
    skill: reading
    passage: Mr. and Mrs. Ford ordered champagne for their suite, but they have changed their plans. They will be at the pool bar until 7:00 and would like it at their dinner table at 8:00, before the show in the lounge.
    prompt: Where will the champagne be served?
    instruction:
      tr: Şampanya nerede servis edilecek?
    answer: in the restaurant
    distractors:
      - in the lounge
      - at the pool bar
      - in the guests' suite
    tr: Şampanyayı akşam yemeği masasında istiyorlar.
    en: They want it at their dinner table.
  - id: q43
    skill: reading
    passage: "A guest wants a dry, full-bodied red. Wines by the glass: French red, dry and light. Spanish red, full-bodied and a little sweet. Turkish red, rich and heavy, not sweet at all. German white, dry and full-bodied."
    prompt: Which wine is best for this guest?
    instruction:
      tr: Bu misafire en uygun şarap hangisi?
    answer: the Turkish one
    distractors:
      - the French one
      - the Spanish one
      - the German one
    tr: '"Rich and heavy" gövdeli, "not sweet at all" sek demektir.'
    en: '"Rich and heavy" is full-bodied, and "not sweet" is dry.'
  - id: q44
    skill: reading
    passage: "Note for the evening shift: The blender was repaired at noon, and the card reader only needed a new battery. Until the technician comes back, please get your cubes from the galley. I've cleaned the coffee machine."
    prompt: What isn't working at the moment?
    instruction:
      tr: Şu anda ne çalışmıyor?
    answer: the ice machine
    distractors:
      - the blender
      - the card reader
      - the coffee machine
    tr: Buz küpleri mutfaktan alınacak; demek ki buz makinesi bozuk.
    en: You must get ice cubes from the galley, so the ice machine is broken.
  - id: q45
    skill: reading
    passage: "Classic package: all beers, wines by the glass and mixed drinks, plus any tea or coffee. Juice from a carton is included, but there is a charge of €4 if we squeeze it to order."
    prompt: What does the drink package not include?
    instruction:
      tr: İçecek paketine ne dâhil değil?
    answer: fresh juice
    distractors:
      - cocktails
      - espresso
      - bottled beer
    tr: Sipariş üzerine sıkılan meyve suyu ücretli.
    en: Juice that is squeezed to order costs extra.
  - id: q46
    skill: grammar
    prompt: Would you like ___ olive in your martini?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: an
    distractors:
      - a
      - many
      - these
    tr: "Olive ünlü sesle başlar: an."
    en: '"Olive" begins with a vowel sound.'
  - id: q47
    skill: grammar
    prompt: Table four has ordered three ___ of rosé.
    answer: glasses
    distractors:
      - glass
      - glass's
      - glasses'
    tr: Glass'ın çoğulu glasses olur.
    en: The plural of "glass" is "glasses".
  - id: q48
    skill: grammar
    prompt: Would you like ___ our house special?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: to try
    distractors:
      - try
      - trying
      - tried
    tr: Would like'tan sonra to + fiil gelir.
    en: '"Would like" is followed by "to" and the verb.'
  - id: q49
    skill: grammar
    prompt: She can't have caffeine, so make her something ___ coffee or cola.
    answer: without
    distractors:
      - not
      - except of
      - no with
    tr: '"-siz" anlamını without verir.'
    en: '"Without" means "not with".'
  - id: q50
    skill: grammar
    prompt: We need two more ___ lager for tonight.
    answer: kegs of
    distractors:
      - keg of
      - kegs
      - kegs from
    tr: Miktar, çoğul kap adı + of ile söylenir.
    en: Use the plural container and "of".
  - id: q51
    skill: grammar
    prompt: The guests at table two don't want ___ sugar in their tea.
    answer: any
    distractors:
      - "no"
      - a
      - many
    tr: Olumsuz cümlede any kullanılır.
    en: Use "any" after "don't".
  - id: q52
    skill: grammar
    prompt: The ice machine ___ to be cleaned before we open.
    answer: needs
    distractors:
      - need
      - is need
      - needing
    tr: Tekil özneyle fiil -s alır.
    en: A singular subject takes "needs".
  - id: q53
    skill: grammar
    prompt: Brandy is made ___ wine.
    answer: from
    distractors:
      - in
      - by
      - at
    tr: Ham madde made from ile söylenir.
    en: '"Made from" names the original material.'
  - id: q54
    skill: grammar
    prompt: First add the mint. Then ___ it gently with the muddler.
    answer: press
    distractors:
      - pressing
      - to press
      - presses
    tr: Tarif adımları yalın fiille söylenir.
    en: A recipe step uses the base verb.
  - id: q55
    skill: grammar
    prompt: I can't come to the pool now. I ___ a keg.
    answer: am changing
    distractors:
      - changing
      - am change
      - is changing
    tr: Şu anda yapılan iş am + -ing ile anlatılır.
    en: Use "am" and -ing for what you are doing now.
  - id: q56
    skill: grammar
    prompt: ___ this mocktail have any nuts in it?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: Does
    distractors:
      - Is
      - Do
      - Has
    tr: Tekil özne ve have fiiliyle soru does ile başlar.
    en: A question with "have" and a singular subject starts with "does".
  - id: q57
    skill: grammar
    prompt: The vintage champagne is ___ than the regular one.
    answer: more expensive
    distractors:
      - most expensive
      - as expensive
      - very expensive
    tr: Uzun sıfat than'den önce more alır.
    en: A long adjective takes "more" before "than".
  - id: q58
    skill: grammar
    prompt: May I ___ your empty glass, sir?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: take
    distractors:
      - to take
      - taking
      - took
    tr: May I'dan sonra fiil yalın gelir.
    en: Use the base verb after "may I".
  - id: q59
    skill: grammar
    prompt: Your wife has the package, so she ___ to sign.
    answer: doesn't have
    distractors:
      - don't have
      - mustn't
      - isn't have
    tr: Gerek olmadığı doesn't have to ile söylenir.
    en: "\"Doesn't have to\" means that it isn't necessary."
  - id: q60
    skill: grammar
    prompt: If you ___ it, I'll make you something else.
    answer: don't like
    distractors:
      - won't liking
      - aren't like
      - not like
    tr: If'ten sonra geniş zaman gelir.
    en: Use the present simple after "if".
  - id: q61
    skill: grammar
    prompt: I'm sorry, I ___ tonic in your last drink instead of soda.
    answer: put
    distractors:
      - was put
      - have putting
      - did putting
    tr: Put geçmiş zamanda değişmez.
    en: The past of "put" is "put".
  - id: q62
    skill: grammar
    prompt: Guests under eighteen aren't ___ buy spirits.
    answer: allowed to
    distractors:
      - allow to
      - allowed
      - allowing
    tr: İzin be allowed to ile anlatılır.
    en: The pattern is "be allowed to" and the verb.
  - id: q63
    skill: grammar
    prompt: No more beer tonight, sir, but how about ___ our lemonade?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: trying
    distractors:
      - try
      - to try
      - tried
    tr: How about'tan sonra fiil -ing alır.
    en: '"How about" takes an -ing verb.'
  - id: q64
    skill: grammar
    prompt: Have you ___ the requisition yet?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: written
    distractors:
      - wrote
      - write
      - writing
    tr: "Have'den sonra üçüncü hâl gelir: written."
    en: Use the past participle after "have".
  - id: q65
    skill: grammar
    prompt: We can't lock up until the band ___ playing.
    answer: stops
    distractors:
      - will stop
      - stop to
      - stopping
    tr: Until'den sonra gelecek için de geniş zaman kullanılır.
    en: Use the present after "until", even for the future.
  - id: q66
    skill: grammar
    prompt: You're in cabin 212, ___?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: aren't you
    distractors:
      - don't you
      - isn't it
      - won't you
    tr: You are ile kurulan cümlenin eki aren't you olur.
    en: The tag for "you are" is "aren't you".
  - id: q67
    skill: vocabulary
    prompt: Hold the ice back with the ___ when you pour from the shaker.
    answer: strainer
    distractors:
      - jigger
      - muddler
      - coaster
    tr: "Kokteyl süzgeci: strainer."
    en: A strainer keeps the ice out of the glass.
  - id: q68
    skill: vocabulary
    prompt: Champagne is served in a tall, thin glass called a ___.
    answer: flute
    distractors:
      - pint
      - shot
      - pitcher
    tr: "Şampanya kadehi: flute."
    en: A flute is a champagne glass.
  - id: q69
    skill: vocabulary
    prompt: Guests at the counter sit on a tall ___.
    answer: stool
    distractors:
      - shelf
      - rack
      - tray
    tr: "Bar taburesi: stool."
    en: A stool is a high seat.
  - id: q70
    skill: vocabulary
    prompt: Cola and lemonade are ___ drinks.
    answer: soft
    distractors:
      - neat
      - draft
      - weak
    tr: "Alkolsüz içecek: soft drink."
    en: Soft drinks have no alcohol.
  - id: q71
    skill: vocabulary
    prompt: The white bubbles on top of a beer are the ___.
    answer: foam
    distractors:
      - foil
      - cork
      - cream
    tr: "Bira köpüğü: foam."
    en: The top of a beer is foam.
  - id: q72
    skill: vocabulary
    prompt: Coffee without caffeine is called ___.
    answer: decaf
    distractors:
      - espresso
      - draft
      - diet
    tr: "Kafeinsiz kahve: decaf."
    en: Decaf has no caffeine.
  - id: q73
    skill: vocabulary
    prompt: The slice of fruit that decorates a drink is the ___.
    answer: garnish
    distractors:
      - spirit
      - syrup
      - label
    tr: "İçecek süsü: garnish."
    en: A garnish makes a drink look good.
  - id: q74
    skill: vocabulary
    prompt: No ice and no water, please. I drink my whiskey ___.
    answer: neat
    distractors:
      - flat
      - still
      - frozen
    tr: "Sek içki: neat."
    en: A neat spirit has nothing added.
  - id: q75
    skill: vocabulary
    prompt: We make frozen cocktails in the ___.
    answer: blender
    distractors:
      - teapot
      - keg
      - jigger
    tr: Buzlu karışım içecekler blenderde yapılır.
    en: A blender crushes ice and mixes the drink.
  - id: q76
    skill: vocabulary
    prompt: This wine isn't sweet at all. It's very ___.
    answer: dry
    distractors:
      - wet
      - hard
      - plain
    tr: "Tatlı olmayan şarap sektir: dry."
    en: The opposite of sweet wine is dry wine.
  - id: q77
    skill: vocabulary
    prompt: Everyone, raise your glasses! I'd like to make a ___.
    answer: toast
    distractors:
      - cheer
      - round
      - tab
    tr: "Kadeh kaldırmak: make a toast."
    en: You "make a toast" before people drink together.
  - id: q78
    skill: vocabulary
    prompt: I'll pay for everything at the end. Can I open a ___?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: tab
    distractors:
      - tap
      - tip
      - top
    tr: "Hesap açtırmak: open a tab."
    en: A tab is a list of drinks to pay for later.
  - id: q79
    skill: vocabulary
    prompt: On a hot day, a cold drink with cucumber and mint is very ___.
    answer: refreshing
    distractors:
      - intoxicated
      - unsteady
      - chipped
    tr: "Ferahlatıcı: refreshing."
    en: A refreshing drink makes you feel cool.
  - id: q80
    skill: vocabulary
    prompt: This tonic has no bubbles left. It's ___.
    answer: flat
    distractors:
      - neat
      - sour
      - chilled
    tr: "Gazı kaçmış: flat."
    en: A drink that has lost its bubbles is flat.
  - id: q81
    skill: vocabulary
    prompt: Check the date of ___ on the passport to see how old the guest is.
    answer: birth
    distractors:
      - born
      - birthday
      - age
    tr: "Doğum tarihi: date of birth."
    en: The phrase is "date of birth".
  - id: q82
    skill: vocabulary
    prompt: He can't speak clearly. He is starting to ___ his words.
    answer: slur
    distractors:
      - stir
      - spill
      - shake
    tr: "Dili dolanmak: slur."
    en: To slur is to speak unclearly.
  - id: q83
    skill: vocabulary
    prompt: We have only one bottle of rum. We're running ___.
    answer: low
    distractors:
      - little
      - few
      - small
    tr: "Azalmak: run low."
    en: The phrase is "run low".
  - id: q84
    skill: vocabulary
    prompt: We close in ten minutes, so this is last ___.
    answer: call
    distractors:
      - shout
      - ring
      - ask
    tr: "Son sipariş çağrısı: last call."
    en: Last call is the final chance to order.
  - id: q85
    skill: vocabulary
    prompt: Beer mixed with lemon soda is a ___.
    answer: shandy
    distractors:
      - brandy
      - lager
      - mocktail
    tr: "Gazozlu bira: shandy."
    en: A shandy is half beer and half lemon soda.
  - id: q86
    skill: vocabulary
    prompt: Sorry, it's so loud that I didn't ___ your name.
    answer: catch
    distractors:
      - hold
      - keep
      - pick
    tr: "Söyleneni duyup anlamak: catch."
    en: To catch a word is to hear it.
  - id: q87
    skill: vocabulary
    prompt: Someone put a drug in her glass. Her drink was ___.
    answer: spiked
    distractors:
      - sliced
      - stirred
      - sanitized
    tr: "İçkiye gizlice bir şey katmak: spike."
    en: A spiked drink has something added secretly.
  - id: q88
    skill: vocabulary
    prompt: The room is turning around. I feel ___.
    answer: dizzy
    distractors:
      - fizzy
      - fruity
      - watery
    tr: "Başı dönen: dizzy."
    en: When you are dizzy, things seem to turn.
  - id: q89
    skill: vocabulary
    prompt: Don't carry four cases. Move them on the ___.
    answer: hand truck
    distractors:
      - ice scoop
      - bar spoon
      - cutting board
    tr: "Yük arabası: hand truck."
    en: A hand truck has wheels for heavy boxes.
  - id: q90
    skill: vocabulary
    prompt: Don't use this juice. The ___ date was last week.
    answer: expiration
    distractors:
      - requisition
      - signature
      - policy
    tr: "Son kullanma tarihi: expiration date."
    en: The expiration date is the last day for using it.
