questions:
  - id: q1
    skill: listening
    audioText: We've brought so many shirts and dresses, and there's nothing left in the closet to put them on.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'll bring you some more hangers.
    distractors:
      - I'll bring you another blanket.
      - I'll bring you an adapter.
      - I'll bring you some slippers.
    tr: Giysileri asacak askı kalmamış.
    en: Clothes in a closet go on hangers.
  - id: q2
    skill: listening
    audioText: I've found the safe, and my passport is inside. But how do I close it?
    spokenText: I've found the safe, and my passport is inside. But how do I cloze it?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Choose four numbers and press "lock".
    distractors:
      - It's in the closet, on the top shelf.
      - It will be here in about an hour.
      - Just dial five on the phone.
    tr: Misafir kasanın nasıl kilitlendiğini soruyor.
    en: The guest asks how to lock the safe.
  - id: q3
    skill: listening
    audioText: Please do it today, but not this morning. We'll be in the room until we've eaten at one.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course. I'll come back after lunch.
    distractors:
      - Of course. I'll come back in half an hour.
      - Of course. I'll come back tomorrow.
      - Of course. I'll start right now.
    tr: Temizlik bugün, öğle yemeğinden sonra isteniyor.
    en: The guest wants service today, after eating at one.
  - id: q4
    skill: listening
    audioText: Don't worry about the bed or the floor, and our towels are fine. But the basket under the desk is full.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Certainly, I'll only empty the trash.
    distractors:
      - Certainly, I'll only change the towels.
      - Certainly, I'll only make the bed.
      - Certainly, I'll only vacuum the carpet.
    tr: Masanın altındaki sepet çöp kutusudur.
    en: The full basket under the desk is the trash can.
  - id: q5
    skill: listening
    audioText: I'm traveling with my cousin, and we really don't want to share one big bed.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'll separate the beds this afternoon.
    distractors:
      - I'll put the beds together this afternoon.
      - I'll set up a crib this afternoon.
      - I'll put a soft pad on the mattress.
    tr: Misafirler ayrı yataklarda yatmak istiyor.
    en: They want two beds instead of one.
  - id: q6
    skill: listening
    audioText: Could we have two of those little towels for the face? And something to wash my hair with.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Two washcloths and some shampoo. Right away.
    distractors:
      - Two bath towels and some soap. Right away.
      - Two bath towels and some shampoo. Right away.
      - Two washcloths and some soap. Right away.
    tr: Küçük yüz havlusu washcloth'tur; saç şampuanla yıkanır.
    en: Little face towels are washcloths, and shampoo is for hair.
  - id: q7
    skill: listening
    audioText: We won't drink anything from the minibar, and I need the space for my medicine. Could you take everything out?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, I can empty it for you.
    distractors:
      - No, the water is complimentary.
      - I restock it every morning.
      - The price list is next to the kettle.
    tr: Misafir minibarın boşaltılmasını istiyor.
    en: To take everything out is to empty it.
  - id: q8
    skill: listening
    audioText: When you do the room this evening, please don't cover the window. We love to see the stars.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course, I'll leave the curtains open.
    distractors:
      - Of course, I'll leave a lamp on.
      - Of course, I'll make another towel animal.
      - Of course, I'll bring it in German.
    tr: Misafir pencerenin kapatılmasını istemiyor.
    en: "\"Don't cover the window\" is about the curtains."
  - id: q9
    skill: listening
    audioText: This dress is perfectly clean, so it doesn't need washing. Can you only get the creases out?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, we can just press it.
    distractors:
      - With express service, it's back by six.
      - We'll try, but the stain may not come out.
      - Just leave the bag on your bed.
    tr: Elbise temiz; yalnızca ütü isteniyor.
    en: Pressing takes the creases out.
  - id: q10
    skill: listening
    audioText: I can't read in bed. The lamp is plugged in, but it went pop last night, and now it's dark.
    spokenText: I can't reed in bed. The lamp is plugged in, but it went pop last night, and now it's dark.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'll ask for a new light bulb.
    distractors:
      - I'll report the clogged drain.
      - I'll report the leaking faucet.
      - I'll get some new batteries.
    tr: Lamba prize takılı ama ampulü patlamış.
    en: A plugged-in lamp that stays dark needs a bulb.
  - id: q11
    skill: listening
    audioText: This ring was at the back of our drawer. It must belong to the people who stayed here before us.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Thank you, I'll hand it in.
    distractors:
      - I put them on your nightstand.
      - I'll ask lost and found for you.
      - It's best to keep them in the safe.
    tr: Misafir başkasına ait bir yüzük bulmuş; teslim edilir.
    en: The guest has found something, so you hand it in.
  - id: q12
    skill: listening
    audioText: That machine is so loud outside our door, and our baby has just fallen asleep.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I apologize. I'll vacuum the hallway later.
    distractors:
      - I apologize. I'll bring pillows without feathers.
      - I apologize. I'll bring you dry ones.
      - I apologize. I'll have the smell treated today.
    tr: Şikâyet koridordaki süpürgenin gürültüsü.
    en: The loud machine in the hallway is the vacuum cleaner.
  - id: q13
    skill: listening
    audioText: This is my room, but I've left my card by the pool. You have a master key, don't you?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'm sorry, I can't open it. The front desk will help.
    distractors:
      - I'm sorry, I can't say who is staying there.
      - Thank you for telling me. I'll call security now.
      - Don't worry, that was our technician. I was with him.
    tr: Kimliği doğrulanmayan kişiye kapı açılmaz; resepsiyona yönlendirilir.
    en: The person wants you to open a door, and you must not.
  - id: q14
    skill: listening
    audioText: I feel fine, but I give myself an injection every day. Where should I put the sharp parts afterward?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'll bring you a special box for the needles.
    distractors:
      - Please stay in your cabin. I'll call the medical center.
      - Fresh air helps. You should look at the horizon.
      - It's on deck two, and it opens at eight.
    tr: Kullanılmış iğneler özel kutuya atılır.
    en: Used needles go in a special box.
  - id: q15
    skill: listening
    audioText: We go home tomorrow, and the tags are already on our big suitcase. What should we do with it now?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Please put it outside by eleven tonight.
    distractors:
      - Please leave the cabin by eight tomorrow.
      - You'll find it in the terminal.
      - I'll bring you some new luggage tags.
    tr: Etiketler takılmış; bavulun ne yapılacağı soruluyor.
    en: The guest asks what to do with the suitcase.
  - id: q16
    skill: listening
    audioText: Nice to meet you. Have you worked on this ship for long?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I've been on board for three months.
    distractors:
      - I'm Elif, your cabin steward.
      - I'm from Izmir, in Türkiye.
      - I'm here until nine this evening.
    tr: Gemide ne zamandır çalıştığınız soruluyor.
    en: The guest asks how long you have worked there.
  - id: q17
    skill: listening
    audioText: It's completely dark in the bathroom, and I can't find anything to press.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: The light switch is next to the mirror.
    distractors:
      - The hair dryer is in the desk drawer.
      - The life jackets are under the bed.
      - There's an outlet behind the lamp.
    tr: Banyo karanlık; misafir düğmeyi arıyor.
    en: The guest is looking for the light switch.
  - id: q18
    skill: listening
    audioText: Excuse me, I can't get down the hallway with my wheelchair. All your towels and bottles are in the way.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Sorry, I'll move my cart for you.
    distractors:
      - Yes, but be careful. The floor is wet.
      - I need about ten more minutes.
      - Yes, I'll do your balcony next.
    tr: Havlu ve şişelerle dolu kat arabası yolu kapatıyor.
    en: Your cart is blocking the hallway.
  - id: q19
    skill: listening
    audioText: We're taking our bags off ourselves, but there are five of them. Do you have something with wheels?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course, I'll get a luggage cart.
    distractors:
      - That's very kind. Thank you so much.
      - You can leave the survey at the front desk.
      - The elevators are at the end of the hallway.
    tr: Beş çanta için tekerlekli bir bagaj arabası isteniyor.
    en: Something with wheels for bags is a luggage cart.
  - id: q20
    skill: listening
    audioText: You have sixteen rooms on your list today. How many are finished?
    voice: female
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: I've done nine so far.
    distractors:
      - Only the bathroom is left.
      - There was a sign on the door.
      - I'll do it after my break.
    tr: '"How many" biten oda sayısını sorar.'
    en: '"How many" asks for a number.'
  - id: q21
    skill: listening
    audioText: Two forty can wait. The guests for four twenty are already in the lobby.
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: Okay, I'll do 420 first.
    distractors:
      - Okay, I'll do 214 first.
      - Okay, I'll do 240 first.
      - Okay, I'll do 412 first.
    tr: Misafirleri bekleyen oda four twenty, yani 420.
    en: The guests for room 420 are waiting.
  - id: q22
    skill: listening
    audioText: The bed is perfect, and there's no dust. But when I look at myself above the sink, I see fingerprints.
    voice: female
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: Sorry, I'll polish the mirror again.
    distractors:
      - Sorry, I'll dust the air vent.
      - Sorry, I'll tuck the sheet in again.
      - Sorry, I'll put in new amenities.
    tr: Lavabonun üstünde kendinize baktığınız yer aynadır.
    en: You look at yourself in the mirror.
  - id: q23
    skill: listening
    audioText: Good, you have your goggles on and the door is open. But what's in that spray? There's no name on it.
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: Okay, I'll get a bottle with a label.
    distractors:
      - Okay, I'll put on my goggles.
      - Okay, I'll open the door for some air.
      - Okay, I'll rinse it with clean water.
    tr: Şişenin üzerinde ad, yani etiket yok.
    en: A bottle with no name on it has no label.
  - id: q24
    skill: listening
    audioText: You know why we have different colors. So tell me, which cloth do you use on the toilet?
    voice: female
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: The red one, and nothing else.
    distractors:
      - So that we don't spread germs.
      - In the bag on the side of my cart.
      - After every cabin.
    tr: '"Which cloth" hangi bez olduğunu sorar.'
    en: '"Which cloth" asks for the color.'
  - id: q25
    skill: listening
    audioText: Every hour isn't enough during this outbreak. Do the elevator buttons every thirty minutes.
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: Twice an hour. Understood.
    distractors:
      - Every hour. Understood.
      - Every two hours. Understood.
      - Twice a day. Understood.
    tr: Otuz dakikada bir, saatte iki kez demektir.
    en: Every thirty minutes is twice an hour.
  - id: q26
    skill: listening
    audioText: You wiped that disinfectant off after one minute. The contact time is five.
    voice: female
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: Okay, I'll leave it wet for longer.
    distractors:
      - Okay, I'll stay out of that cabin.
      - Okay, I'll use a biohazard bag.
      - Okay, I'll do the handrails too.
    tr: Dezenfektan beş dakika ıslak kalmalıydı.
    en: The surface must stay wet for the whole contact time.
  - id: q27
    skill: listening
    audioText: I have the time and the place for the report, and I know Ana was there. Now, what exactly did you find?
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: A gold ring with a red stone.
    distractors:
      - It was under the bed.
      - At about half past ten.
      - Ana was with me.
    tr: Bulunan eşyanın ne olduğu soruluyor.
    en: The supervisor asks what the thing was.
  - id: q28
    skill: listening
    audioText: The guests in three oh six are going home today, but their bags are still in the room at noon. Why?
    voice: female
    prompt: What do you say to your supervisor?
    instruction:
      tr: Kat şefine ne dersiniz?
    answer: It's a late checkout. They leave at two.
    distractors:
      - It's vacant. They left an hour ago.
      - It's a stayover. They leave on Friday.
      - It's out of order. They're painting it.
    tr: "Bugün ayrılacak misafirler hâlâ odada: geç çıkış."
    en: They leave today but later than usual.
  - id: q29
    skill: listening
    audioText: I have enough linen, and I'm on time. But I can't turn this mattress by myself.
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Sure, I'll lift this end.
    distractors:
      - Sure, take some from my cart.
      - Sure, I'll do two of your rooms.
      - Sure, I'll call her on the radio.
    tr: İş arkadaşınız yatağı çevirmek için yardım istiyor.
    en: Your coworker needs help with the mattress.
  - id: q30
    skill: listening
    audioText: I've done the bath mat, the bathrobe and the blanket. Where does the hand soap go?
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: It goes on the shelf by the sink.
    distractors:
      - It goes in front of the bathtub.
      - It goes on the hook behind the door.
      - It goes at the foot of the bed.
    tr: El sabunu lavabonun yanına konur.
    en: Hand soap belongs by the sink.
  - id: q31
    skill: listening
    audioText: Maintenance here. You reported a noisy air conditioner yesterday. Where do I need to go?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: It's the one in cabin 508.
    distractors:
      - It's been like that since yesterday.
      - It makes a noise but stays warm.
      - Yes, the guests are out until five.
    tr: Teknisyen nereye gideceğini soruyor.
    en: The technician asks for the place.
  - id: q32
    skill: listening
    audioText: I have fourteen rooms today. Can you bring me forty towels and thirty pillowcases?
    voice: female
    prompt: How many pillowcases does your coworker need?
    instruction:
      tr: İş arkadaşınıza kaç yastık kılıfı lazım?
    answer: "30"
    distractors:
      - "13"
      - "14"
      - "40"
    tr: Kırk havlu, otuz (thirty) yastık kılıfı isteniyor.
    en: Forty is the towels, and thirty is the pillowcases.
  - id: q33
    skill: listening
    audioText: I took out the juice and the peanuts, but I put them back. I only ate the chocolate. The beer is our own.
    prompt: What did the guest take from the minibar?
    instruction:
      tr: Misafir minibardan ne almış?
    answer: the chocolate
    distractors:
      - the peanuts
      - the juice
      - the beer
    tr: Diğerlerini geri koymuş; yalnızca çikolatayı yemiş.
    en: The guest ate only the chocolate.
  - id: q34
    skill: listening
    audioText: Just wash the shirt, and press the dress and the jacket. The pants are wool, so they mustn't go in water.
    voice: female
    prompt: What needs dry cleaning?
    instruction:
      tr: Hangisi kuru temizlemeye gidecek?
    answer: the pants
    distractors:
      - the shirt
      - the dress
      - the jacket
    tr: Suya girmemesi gereken pantolon kuru temizlemeye gider.
    en: The pants can't be washed in water.
  - id: q35
    skill: listening
    audioText: We go to dinner at half past seven, but the children stay in the cabin for another hour. Please come when they leave.
    prompt: When does the guest want turndown service?
    instruction:
      tr: Misafir yatağının saat kaçta hazırlanmasını istiyor?
    answer: at 8:30
    distractors:
      - at 6:30
      - at 7:30
      - at 9:30
    tr: Yedi buçuktan bir saat sonrası 8.30'dur.
    en: One hour after 7:30 is 8:30.
  - id: q36
    skill: listening
    audioText: I've left my charger in the room. I emptied the drawers and looked behind the sofa, so it must be next to the shower.
    voice: female
    prompt: Where does the guest think the charger is?
    instruction:
      tr: Misafir şarj aletinin nerede olduğunu düşünüyor?
    answer: in the bathroom
    distractors:
      - behind the sofa
      - in a drawer
      - on the balcony
    tr: Duşun yanı banyodadır.
    en: Next to the shower is in the bathroom.
  - id: q37
    skill: reading
    passage: "Room list, 9:00 a.m. 301: stayover, service after 11:00. 302: vacant and dirty, new guests at 11:00. 303: late checkout at 1:00. 304: vacant and dirty, new guests this evening."
    prompt: Which room do you clean first?
    instruction:
      tr: Önce hangi odayı temizlersiniz?
    answer: "302"
    distractors:
      - "301"
      - "303"
      - "304"
    tr: 302 boş ve yeni misafirleri en erken gelen oda.
    en: Room 302 is empty, and its guests arrive first.
  - id: q38
    skill: reading
    passage: "Bathroom shine spray. For glass, metal and plastic. Wear gloves. Warning: this product makes surfaces very slippery. Never spray it where people walk or stand."
    prompt: What must you not use this product on?
    instruction:
      tr: Bu ürünü nerede kullanmamalısınız?
    answer: floor tiles
    distractors:
      - mirrors
      - faucets
      - toilet seats
    tr: Ürün kayganlaştırır; üzerinde yürünen yerlerde kullanılmaz.
    en: People walk on floor tiles.
  - id: q39
    skill: reading
    passage: Dear steward, thank you for yesterday's ice. We only needed it for the party. Twice a week is enough for the sheets, and we don't use the bathrobes. But could you leave four tea bags each morning, not two?
    prompt: What does the guest want every day?
    instruction:
      tr: Misafir her gün ne istiyor?
    answer: extra tea bags
    distractors:
      - ice
      - clean sheets
      - a fresh bathrobe
    tr: Her sabah iki yerine dört poşet çay isteniyor.
    en: They ask for more tea bags each morning.
  - id: q40
    skill: reading
    passage: "Inspection, cabin 611: The balcony door is spotless now, and thank you for the new bath mat. I found dust on the lamp and wiped it myself. The last guests' old papers are still in the safe. Please hand them in."
    prompt: What must the steward still do?
    instruction:
      tr: Kabin görevlisinin daha ne yapması gerekiyor?
    answer: empty the safe
    distractors:
      - clean the balcony door
      - dust the lamp
      - replace the bath mat
    tr: Kasada hâlâ eski evrak var; lambayı kat şefi silmiş.
    en: There are still papers in the safe.
  - id: q41
    skill: reading
    passage: "Laundry: in by 9 a.m., back the next evening. Bags collected after 9 a.m. come back two days later, before breakfast. Cabin 420: three shirts, collected on Monday at 11 a.m."
    prompt: When will the guest get the shirts back?
    instruction:
      tr: Misafir gömleklerini ne zaman geri alacak?
    answer: on Wednesday morning
    distractors:
      - on Monday evening
      - on Tuesday morning
      - on Tuesday evening
    tr: Normalde salı akşamı gelirdi; dokuzdan sonra alındığı için çarşamba sabahı gelir.
    en: The bag was collected after 9 a.m., so it comes two days after Monday.
  - id: q42
    skill: reading
    passage: "New cloth colors from Monday: orange replaces red for toilets, and white replaces yellow for sinks. Gray is only for glass. For desks, chairs and nightstands, use green instead of blue."
    prompt: Which cloth is now for the furniture?
    instruction:
      tr: Mobilyalar için artık hangi bez kullanılıyor?
    answer: the green one
    distractors:
      - the white one
      - the gray one
      - the orange one
    tr: Masa, sandalye ve komodin mobilyadır; rengi artık yeşil.
    en: Desks, chairs and nightstands are furniture.
  - id: q43
    skill: reading
    passage: "Outbreak list, Thursday: 702 is in isolation until Friday. 709 reported vomiting last night. 715 has been disinfected by the special team and is back to normal service. 720 is empty but still waiting for the team."
    prompt: Which cabin can you clean today?
    instruction:
      tr: Bugün hangi kabini temizleyebilirsiniz?
    answer: cabin 715
    distractors:
      - cabin 702
      - cabin 709
      - cabin 720
    tr: Yalnızca 715 normal servise dönmüş.
    en: Only 715 is back to normal service.
  - id: q44
    skill: reading
    passage: "Turnaround day: blue tags will be called at 8:15 and pink tags at 8:45. Guests with early flights have red tags and leave thirty minutes before blue. Brown tags follow pink."
    prompt: Which guests disembark first?
    instruction:
      tr: Gemiden ilk hangi misafirler iner?
    answer: those with red tags
    distractors:
      - those with blue tags
      - those with pink tags
      - those with brown tags
    tr: Kırmızı etiketliler mavilerden yarım saat önce iner.
    en: Red tags leave at 7:45, before blue.
  - id: q45
    skill: reading
    passage: "Maintenance report, room 228: Shower drain cleared. Safe has new batteries. Curtain needs a new rail, which arrives next week. The guests still can't call reception; we'll be back for that in the morning."
    prompt: What is maintenance going to fix tomorrow?
    instruction:
      tr: Teknik servis yarın neyi onaracak?
    answer: the phone
    distractors:
      - the shower
      - the safe
      - the curtain
    tr: Misafirler arama yapamıyor; sabah telefon onarılacak.
    en: The guests can't make calls, so the phone is tomorrow's job.
  - id: q46
    skill: grammar
    prompt: ___ an extra blanket in the closet, ma'am.
    answer: There is
    distractors:
      - There are
      - It has
      - They are
    tr: Tekil isimle "var" there is olur.
    en: Use "there is" with a singular noun.
  - id: q47
    skill: grammar
    prompt: Mrs. Diaz has left ___ key card on the bed.
    answer: her
    distractors:
      - she
      - hers
      - him
    tr: İsimden önce iyelik sıfatı her gelir.
    en: Use "her" before a noun.
  - id: q48
    skill: grammar
    prompt: ___ shake the dirty sheets. Put them straight in the bag.
    answer: Don't
    distractors:
      - Not
      - "No"
      - Aren't
    tr: Olumsuz emir don't ile kurulur.
    en: A negative instruction starts with "don't".
  - id: q49
    skill: grammar
    prompt: There's a sock on the floor ___ the bed. I can't reach it.
    answer: under
    distractors:
      - between
      - into
      - down
    tr: "Altında: under."
    en: '"Under" means below something.'
  - id: q50
    skill: grammar
    prompt: How ___ toilet paper do you have on your cart?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: much
    distractors:
      - many
      - long
      - few
    tr: "Toilet paper sayılamaz: how much."
    en: '"Toilet paper" is uncountable.'
  - id: q51
    skill: grammar
    prompt: It's ten now. I'll come back ___ twenty minutes, at 10:20.
    answer: in
    distractors:
      - at
      - "on"
      - since
    tr: '"... sonra" anlamında in kullanılır.'
    en: '"In twenty minutes" means twenty minutes from now.'
  - id: q52
    skill: grammar
    prompt: Please wait a moment. We ___ the bathroom floor.
    answer: are mopping
    distractors:
      - is mopping
      - are mop
      - mopping
    tr: Şu anda yapılan iş are + -ing ile anlatılır.
    en: Use "are" and -ing for an action happening now.
  - id: q53
    skill: grammar
    prompt: You must ___ the label before you use a chemical.
    answer: read
    distractors:
      - to read
      - reading
      - reads
    tr: Must'tan sonra fiil yalın gelir.
    en: Use the base verb after "must".
  - id: q54
    skill: grammar
    prompt: No toothbrush? I ___ you one in a minute.
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: will bring
    distractors:
      - will bringing
      - am bring
      - brought
    tr: Söz verirken will + yalın fiil kullanılır.
    en: Use "will" and the base verb for a promise.
  - id: q55
    skill: grammar
    prompt: It's a stayover, so Ana ___ change the duvet cover.
    answer: doesn't have to
    distractors:
      - don't have to
      - hasn't to
      - doesn't has to
    tr: Gerek olmadığı doesn't have to ile söylenir.
    en: "\"Doesn't have to\" means that it isn't necessary."
  - id: q56
    skill: grammar
    prompt: The guests didn't take ___ drinks from the minibar.
    answer: any
    distractors:
      - "no"
      - a
      - much
    tr: Olumsuz cümlede çoğul isimle any kullanılır.
    en: Use "any" after "didn't".
  - id: q57
    skill: grammar
    prompt: Would you like me ___ the lights?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: to dim
    distractors:
      - dim
      - dimming
      - that I dim
    tr: Kalıp would you like me to + fiildir.
    en: The pattern is "would you like me to" and the verb.
  - id: q58
    skill: grammar
    prompt: Please give me your laundry ___ nine at the latest.
    answer: by
    distractors:
      - until
      - since
      - during
    tr: Son saat by ile söylenir.
    en: '"By" gives the latest time.'
  - id: q59
    skill: grammar
    prompt: The remote control in 310 ___ work.
    answer: doesn't
    distractors:
      - isn't
      - don't
      - not
    tr: Yalın fiil work'ten önce doesn't gelir.
    en: Use "doesn't" before the base verb.
  - id: q60
    skill: grammar
    prompt: The guests ___ a charger here when they checked out yesterday.
    answer: left
    distractors:
      - leave
      - have left
      - were left
    tr: "Dün olan olay için geçmiş zaman kullanılır: left."
    en: Use the past simple with "yesterday".
  - id: q61
    skill: grammar
    prompt: This pillow is ___ hard for me. I can't sleep on it.
    answer: too
    distractors:
      - enough
      - much
      - too much
    tr: Sıfattan önce "fazla" too ile söylenir.
    en: '"Too" goes before an adjective.'
  - id: q62
    skill: grammar
    prompt: I'm not ___ let anyone into a guest's room.
    answer: allowed to
    distractors:
      - allow to
      - allowing
      - allowed
    tr: İzin be allowed to ile anlatılır.
    en: The pattern is "be allowed to" and the verb.
  - id: q63
    skill: grammar
    prompt: You look seasick, sir. You ___ lie down.
    answer: should
    distractors:
      - should to
      - ought
      - are should
    tr: Tavsiye should + yalın fiil ile verilir.
    en: Use "should" and the base verb for advice.
  - id: q64
    skill: grammar
    prompt: I've already ___ the beds in all my cabins.
    answer: made
    distractors:
      - make
      - making
      - makes
    tr: "Have'den sonra üçüncü hâl gelir: made."
    en: Use the past participle after "have".
  - id: q65
    skill: grammar
    prompt: All the cabins will ___ by one o'clock.
    answer: be cleaned
    distractors:
      - cleaned
      - be clean up
      - being cleaned
    tr: Gelecekte edilgen will be + üçüncü hâldir.
    en: The future passive is "will be" and the participle.
  - id: q66
    skill: grammar
    prompt: This brush is only for ___ the toilet.
    answer: cleaning
    distractors:
      - clean
      - to clean
      - cleaned
    tr: For'dan sonra fiil -ing alır.
    en: '"For" takes an -ing verb.'
  - id: q67
    skill: vocabulary
    prompt: Guests can sit outside on their private ___.
    answer: balcony
    distractors:
      - closet
      - drawer
      - shelf
    tr: "Balkon: balcony."
    en: A balcony is outside the room.
  - id: q68
    skill: vocabulary
    prompt: The name and cabin number are on the luggage ___.
    answer: tag
    distractors:
      - tip
      - tap
      - tub
    tr: "Bagaj etiketi: luggage tag."
    en: A tag is a label on a suitcase.
  - id: q69
    skill: vocabulary
    prompt: Sheets and pillowcases together are called bed ___.
    answer: linen
    distractors:
      - laundry bags
      - tissues
      - curtains
    tr: "Yatak takımı: bed linen."
    en: Bed linen is the cloth on a bed.
  - id: q70
    skill: vocabulary
    prompt: Guests step out of the shower onto the ___.
    answer: bath mat
    distractors:
      - bathrobe
      - washcloth
      - mattress
    tr: "Banyo paspası: bath mat."
    en: A bath mat lies on the floor.
  - id: q71
    skill: vocabulary
    prompt: Don't knock. The sign says "Do not ___".
    answer: disturb
    distractors:
      - disinfect
      - disembark
      - dust
    tr: "Rahatsız etmek: disturb."
    en: The sign says "Do not disturb".
  - id: q72
    skill: vocabulary
    prompt: One card opens all the doors on my floor. It's the ___ key.
    answer: master
    distractors:
      - chief
      - boss
      - leader
    tr: "Bütün kapıları açan anahtar: master key."
    en: A master key opens many doors.
  - id: q73
    skill: vocabulary
    prompt: Wear ___ to protect your eyes from chemicals.
    answer: goggles
    distractors:
      - slippers
      - aprons
      - gloves
    tr: "Koruyucu gözlük: goggles."
    en: Goggles cover the eyes.
  - id: q74
    skill: vocabulary
    prompt: Mixing bleach with other cleaners makes dangerous ___.
    answer: fumes
    distractors:
      - feathers
      - cobwebs
      - fingerprints
    tr: "Zehirli buhar: fumes."
    en: Fumes are gases that are bad to breathe.
  - id: q75
    skill: vocabulary
    prompt: The family needs a ___ for their baby to sleep in.
    answer: crib
    distractors:
      - cart
      - bucket
      - kettle
    tr: "Bebek yatağı: crib."
    en: A crib is a baby's bed.
  - id: q76
    skill: vocabulary
    prompt: Guests are staying in room 12. It is ___.
    answer: occupied
    distractors:
      - vacant
      - spotless
      - clogged
    tr: "Dolu oda: occupied."
    en: An occupied room has guests.
  - id: q77
    skill: vocabulary
    prompt: You can boil water for tea in the ___.
    answer: kettle
    distractors:
      - bucket
      - sink
      - outlet
    tr: "Su ısıtıcısı: kettle."
    en: A kettle boils water.
  - id: q78
    skill: vocabulary
    prompt: The small table next to the bed is the ___.
    answer: nightstand
    distractors:
      - peephole
      - hallway
      - doorway
    tr: "Komodin: nightstand."
    en: A nightstand is beside the bed.
  - id: q79
    skill: vocabulary
    prompt: If you need the shirt today, choose our ___ service.
    answer: express
    distractors:
      - turndown
      - stayover
      - vacant
    tr: "Hızlı servis: express service."
    en: Express service is faster.
  - id: q80
    skill: vocabulary
    prompt: You can plug in your charger at the ___ by the desk.
    answer: outlet
    distractors:
      - faucet
      - drain
      - vent
    tr: "Priz: outlet."
    en: An outlet gives electricity.
  - id: q81
    skill: vocabulary
    prompt: Money, watches and jewelry are ___.
    answer: valuables
    distractors:
      - amenities
      - tissues
      - surveys
    tr: "Değerli eşyalar: valuables."
    en: Valuables are worth a lot of money.
  - id: q82
    skill: vocabulary
    prompt: This towel isn't completely dry. It's still ___.
    answer: damp
    distractors:
      - dim
      - noisy
      - dusty
    tr: "Nemli: damp."
    en: '"Damp" means a little wet.'
  - id: q83
    skill: vocabulary
    prompt: Look through the ___ to see who is outside the door.
    answer: peephole
    distractors:
      - air vent
      - drain
      - mirror
    tr: "Kapı dürbünü: peephole."
    en: A peephole is a small hole in a door.
  - id: q84
    skill: vocabulary
    prompt: The ship is moving a lot, and many guests feel ___.
    answer: seasick
    distractors:
      - homesick
      - soiled
      - locked
    tr: "Deniz tutmuş: seasick."
    en: A ship's movement makes people seasick.
  - id: q85
    skill: vocabulary
    prompt: There isn't any dirt in this bathroom. It's ___!
    answer: spotless
    distractors:
      - useless
      - careless
      - endless
    tr: "Tertemiz: spotless."
    en: '"Spotless" means perfectly clean.'
  - id: q86
    skill: vocabulary
    prompt: Guests leave the ship, or ___, by nine in the morning.
    answer: disembark
    distractors:
      - disinfect
      - disturb
      - dislike
    tr: "Gemiden inmek: disembark."
    en: To disembark is to get off a ship.
  - id: q87
    skill: vocabulary
    prompt: Forty guests have the same stomach illness. It's an ___.
    answer: outbreak
    distractors:
      - outlet
      - outfit
      - outline
    tr: "Salgın: outbreak."
    en: An outbreak is many cases of one illness.
  - id: q88
    skill: vocabulary
    prompt: On the stairs, always hold the ___.
    answer: handrail
    distractors:
      - hanger
      - handbag
      - hallway
    tr: "Tırabzan: handrail."
    en: A handrail runs beside the stairs.
  - id: q89
    skill: vocabulary
    prompt: A surface can look clean and still have ___ that make people sick.
    answer: germs
    distractors:
      - gems
      - tips
      - tags
    tr: "Mikroplar: germs."
    en: Germs are too small to see.
  - id: q90
    skill: vocabulary
    prompt: The smoke ___ on the ceiling makes a loud noise if there is a fire.
    answer: detector
    distractors:
      - adapter
      - charger
      - cleaner
    tr: "Duman dedektörü: smoke detector."
    en: A smoke detector warns of fire.
