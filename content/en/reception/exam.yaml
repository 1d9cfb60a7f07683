questions:
  - id: q1
    skill: listening
    audioText: I know where the sauna is and when it opens. Do I have to put my name down first?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, you need to book it.
    distractors:
      - It's on the second floor.
      - It opens at seven.
      - It's free for hotel guests.
    tr: '"Put my name down" ad yazdırmak, yani rezervasyon demektir.'
    en: To put your name down is to book.
  - id: q2
    skill: listening
    audioText: It's an unusual name. J as in July, A as in apple, R as in river, Y as in yellow.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Thank you. So that's J-A-R-Y.
    distractors:
      - Thank you. So that's G-R-A-Y.
      - Thank you. So that's G-R-E-Y.
      - Thank you. So that's G-A-R-Y.
    tr: Harfler sırayla July, apple, river ve yellow ile kodlanıyor.
    en: The first letters of July, apple, river and yellow spell the name.
  - id: q3
    skill: listening
    audioText: I've signed the form, but my passport is at the bottom of my suitcase. Can I show you something else?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, an ID card is fine too.
    distractors:
      - Just here at the bottom, please.
      - It's only for the deposit.
      - Of course, here's a second one.
    tr: Misafir pasaport yerine başka bir belge göstermek istiyor.
    en: The guest asks to use a different document.
  - id: q4
    skill: listening
    audioText: I've been to the bar down here, but I hear there's another one on the roof. How do I get there?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Take the elevator to the top floor.
    distractors:
      - Go straight, and it's across from the bar.
      - It's outside, behind the building.
      - It's one floor down, next to the sauna.
    tr: Çatıdaki bara en üst kata çıkılarak gidilir.
    en: The roof is at the top of the building.
  - id: q5
    skill: listening
    audioText: We've found our cabin and our muster station. Should we carry cash to pay for things on the ship?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Your cruise card is all you need.
    distractors:
      - Your muster station is on deck four.
      - Your luggage will be there by five.
      - Your cabin is on deck nine, aft.
    tr: Gemide ödeme için nakit gerekip gerekmediği soruluyor.
    en: The question is about paying on board.
  - id: q6
    skill: listening
    audioText: Hello? I'm in a very noisy street, and I can hardly hear you.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course, I'll speak up.
    distractors:
      - One moment, I'll put you through.
      - Certainly, I'll give her the message.
      - Yes, it's extension two one four.
    tr: Arayan sizi duyamıyor; daha yüksek sesle konuşursunuz.
    en: The caller can't hear you, so speak louder.
  - id: q7
    skill: listening
    audioText: We'd like one big bed, please. We arrive on Friday and leave on Sunday.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: A double room for two nights. Let me check.
    distractors:
      - A twin room for two nights. Let me check.
      - A twin room for three nights. Let me check.
      - A double room for three nights. Let me check.
    tr: Tek büyük yatak double'dır; cumadan pazara iki gece eder.
    en: One big bed is a double, and Friday to Sunday is two nights.
  - id: q8
    skill: listening
    audioText: I have a meeting in an hour, and my shirt has been in the suitcase all week. It's full of creases.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'll send up an iron.
    distractors:
      - I'll send up an adapter.
      - I'll send up a crib.
      - I'll send up a bellhop.
    tr: Gömlek kırışmış; ütü gerekiyor.
    en: A shirt with creases needs an iron.
  - id: q9
    skill: listening
    audioText: I'll set my own alarm, but I need a car to the airport at a quarter to six.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Certainly, a taxi at 5:45.
    distractors:
      - Certainly, a wake-up call at 5:45.
      - Certainly, a wake-up call at 6:15.
      - Certainly, a taxi at 6:15.
    tr: Misafir araba istiyor; "a quarter to six" 5.45'tir.
    en: The guest needs a car, and a quarter to six is 5:45.
  - id: q10
    skill: listening
    audioText: I have enough cash with me. I just need to buy something for this headache.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: There's a pharmacy on the corner.
    distractors:
      - There's an ATM on the corner.
      - There's a bus stop on the corner.
      - There's a bakery on the corner.
    tr: Baş ağrısı ilacı eczaneden alınır.
    en: You buy headache medicine at a pharmacy.
  - id: q11
    skill: listening
    audioText: The walking tour sounds fine, and the price is no problem. But we like to sleep all morning.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: The bus tour is later. It starts at two.
    distractors:
      - The bus tour is easier. There are no steps.
      - The bus tour is shorter. It's back by noon.
      - The bus tour is cheaper. It's thirty euros.
    tr: Misafirler sabah uyumak istiyor; geç başlayan tur uygun.
    en: They sleep in the morning, so they need a later tour.
  - id: q12
    skill: listening
    audioText: We're taking the bus from the pier into town. How long is the ride?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: The shuttle takes about ten minutes.
    distractors:
      - All aboard is at half past four.
      - The tenders leave every twenty minutes.
      - The gangway is on deck three today.
    tr: Otobüs yolculuğunun süresi soruluyor.
    en: The guest asks how long the bus takes.
  - id: q13
    skill: listening
    audioText: I have a booking for tomorrow, but my wife is sick, and we can't come at all.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I can cancel it, but there's a fee.
    distractors:
      - I can extend it by one night.
      - I can put it in your wife's name.
      - I can add breakfast to it.
    tr: Misafirler hiç gelemiyor; rezervasyon iptal edilecek.
    en: They can't come, so they need to cancel.
  - id: q14
    skill: listening
    audioText: The room is nice and cool, but we can't sleep. Water is dripping into the bathroom sink all night.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'll send someone to fix the faucet.
    distractors:
      - I'll send someone to open the safe.
      - I'll send someone to check the air conditioner.
      - I'll send someone with a new remote control.
    tr: Lavaboya su damlıyor; arıza muslukta.
    en: Water dripping into the sink comes from the faucet.
  - id: q15
    skill: listening
    audioText: I'm looking at my statement. I had only one massage, but it's here twice.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: You're right. I'll refund one of them.
    distractors:
      - That's the daily gratuity for the crew.
      - Of course, I'll print your statement.
      - It was declined. Do you have another?
    tr: Tek masaj iki kez yazılmış; biri iade edilir.
    en: The guest was charged twice for one massage.
  - id: q16
    skill: listening
    audioText: Excuse me, this watch isn't mine. Somebody must be looking for it.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Thank you. Where did you find it?
    distractors:
      - Could you describe it for me?
      - Yes, we can mail it to your home.
      - We keep things for three months.
    tr: Misafir başkasının eşyasını teslim ediyor.
    en: The guest is handing in someone else's property.
  - id: q17
    skill: listening
    audioText: I'm in room two ten, and I need to sleep. If anyone phones for me, I don't want to be disturbed.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course. I won't put any calls through.
    distractors:
      - I'm afraid I can't give out room numbers.
      - Of course. May I see some photo ID first?
      - Visitors are welcome until ten o'clock.
    tr: Misafir telefonla rahatsız edilmek istemiyor.
    en: The guest wants no phone calls.
  - id: q18
    skill: listening
    audioText: I've paid, but my train isn't until six, and I don't want to carry this suitcase around town.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Certainly, we can store it until then.
    distractors:
      - Certainly, I'll put your company's name on it.
      - Certainly, you can pay half in cash.
      - Certainly, I'll add it to your invoice.
    tr: Misafir bavulunu altıya kadar bırakmak istiyor.
    en: The guest needs a place for the suitcase.
  - id: q19
    skill: listening
    audioText: So you have no room for us tonight. Well, what is this other place like, and how far is it?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: It's a five-star hotel, two streets away.
    distractors:
      - We'll pay for the taxi there, of course.
      - Your room here will be ready tomorrow at noon.
      - I'll call the duty manager for you now.
    tr: Diğer otelin nasıl ve ne kadar uzakta olduğu soruluyor.
    en: The guest asks about the other hotel and its distance.
  - id: q20
    skill: listening
    audioText: He fell in the bathroom. He's awake and breathing, but his neck hurts. Should I pull him onto the bed?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: No, please don't move him.
    distractors:
      - The ambulance will be here in five minutes.
      - Yes, please unlock the door for us.
      - Yes, you can go to the hospital with him.
    tr: Boynu ağrıyan yaralı yerinden oynatılmaz.
    en: The caller asks about moving a person with a hurt neck.
  - id: q21
    skill: listening
    audioText: Excuse me, this little boy was crying alone by the elevators. I don't know who he belongs to.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Thank you. He can stay here while we find his parents.
    distractors:
      - I'm alerting security. What is she wearing?
      - What good news! I'll tell the search team.
      - Yes, two officers are checking the pool now.
    tr: Misafir tek başına kalmış bir çocuk bulmuş.
    en: The guest has found a child whose parents are missing.
  - id: q22
    skill: listening
    audioText: I understand why we're skipping the port. But I've already paid for a tour there. What happens to that money?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: It will be refunded automatically.
    distractors:
      - It's because of the strong winds.
      - We'll spend the day at sea instead.
      - Yes, I can print a letter for them.
    tr: Misafir tur parasının ne olacağını soruyor.
    en: The question is about the money for the tour.
  - id: q23
    skill: listening
    audioText: I don't care about the view or the noise. But I can't climb stairs, and I'm afraid of elevators.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I can offer you a room on the ground floor.
    distractors:
      - I can offer you a room at the back.
      - I can offer you a room with a sea view.
      - I can offer you two rooms side by side.
    tr: Merdiven de asansör de olmuyorsa zemin kat gerekir.
    en: With no stairs and no elevator, the guest needs the ground floor.
  - id: q24
    skill: listening
    audioText: I see the city tax is two euros a night. I'm here on business. Can you take it off my bill?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: No, everyone has to pay it, I'm afraid.
    distractors:
      - It's two euros per person per night.
      - Today it's ninety cents to the dollar.
      - Yes, your travel agency has paid for it.
    tr: Misafir verginin silinmesini istiyor; yanıt kibar bir rettir.
    en: The guest asks you to remove the tax.
  - id: q25
    skill: listening
    audioText: I'm already online, and my boarding pass is on my phone. But I'd feel better with it on paper.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Just email it to us, and I'll print it.
    distractors:
      - The password is on your key card holder.
      - Here's a map. I'll mark it for you.
      - Here's an envelope. I'll get you a pen.
    tr: Misafir biniş kartının çıktısını istiyor.
    en: '"On paper" means printed.'
  - id: q26
    skill: listening
    audioText: We aren't going anywhere tomorrow. Is it possible to have our coffee and eggs in bed?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: We can bring breakfast to your room.
    distractors:
      - Breakfast starts at half past six.
      - We can pack a breakfast box for you.
      - Breakfast is included in your rate.
    tr: Misafirler kahvaltıyı odada istiyor.
    en: They want breakfast in their room.
  - id: q27
    skill: listening
    audioText: I have a package for Mr. Brown, but room two ten is empty. Where is he staying now?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: He's moved to room three ten.
    distractors:
      - He said he would arrive after midnight.
      - He asked for a late checkout.
      - He picked it up an hour ago.
    tr: Misafirin şimdi hangi odada kaldığı soruluyor.
    en: Your coworker asks for his new room.
  - id: q28
    skill: listening
    audioText: I've dealt with the no-show and the technician. Before I go, please check that there are three hundred euros in the drawer.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Okay, I'll count the cash float.
    distractors:
      - Okay, I'll order a fruit basket.
      - Okay, I'll mark it as a no-show.
      - Okay, I'll follow up with the technician.
    tr: Çekmecedeki para kasa avansıdır (cash float).
    en: The money in the drawer is the cash float.
  - id: q29
    skill: listening
    audioText: "The ambulance service has her age and her room number. Now they're asking: is she awake?"
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Yes, she's conscious.
    distractors:
      - She's in room five sixteen.
      - She's about seventy.
      - It started ten minutes ago.
    tr: Awake, bilinci açık (conscious) demektir.
    en: '"Awake" means conscious.'
  - id: q30
    skill: listening
    audioText: Security here. We have the boy's description, and we know where to start. Where is the parent now?
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: His mother is here with me.
    distractors:
      - He's six years old.
      - He has curly red hair.
      - He was last seen near the gym.
    tr: Güvenlik, çocuğun ailesinin nerede olduğunu soruyor.
    en: Security asks where the parent is.
  - id: q31
    skill: listening
    audioText: Housekeeping here. The guests from four twelve have just left for the airport, and their money and cards are still on the desk.
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Thanks, I'll call them about the wallet.
    distractors:
      - Thanks, I'll tell the guests it's ready.
      - Thanks, I'll add it to their bill.
      - Thanks, I'll give them a different room.
    tr: Para ve kartlar, yani cüzdan odada unutulmuş.
    en: The guests have left their money and cards behind.
  - id: q32
    skill: listening
    audioText: Three eighteen was too noisy for Mrs. Lane, so I've moved her up to eight thirteen.
    voice: female
    prompt: What is the guest's new room number?
    instruction:
      tr: Misafirin yeni oda numarası kaç?
    answer: "813"
    distractors:
      - "318"
      - "380"
      - "830"
    tr: Eski oda 318, yeni oda 813.
    en: She moved from 318 to 813.
  - id: q33
    skill: listening
    audioText: I booked from Tuesday to Friday, but my flight has changed, and I'll get there one day later.
    prompt: On which day will the guest arrive?
    instruction:
      tr: Misafir hangi gün gelecek?
    answer: Wednesday
    distractors:
      - Tuesday
      - Thursday
      - Friday
    tr: Salıdan bir gün sonrası çarşambadır.
    en: One day after Tuesday is Wednesday.
  - id: q34
    skill: listening
    audioText: I left my black scarf and my wallet in the bar. The waiter found the scarf, but not the other thing. It's brown leather.
    voice: female
    prompt: What has the guest lost?
    instruction:
      tr: Misafir ne kaybetmiş?
    answer: a brown wallet
    distractors:
      - a black wallet
      - a brown scarf
      - a black scarf
    tr: Atkı bulunmuş; kayıp olan kahverengi cüzdan.
    en: The scarf was found. The wallet is brown.
  - id: q35
    skill: listening
    audioText: Yes, we bought the photos, and we used the laundry and the internet. But neither of us has been to the spa.
    prompt: Which charge is wrong?
    instruction:
      tr: Hangi ücret yanlış?
    answer: the massage
    distractors:
      - the laundry
      - the photos
      - the internet
    tr: Spaya hiç gitmemişler; yanlış olan masaj ücreti.
    en: They never went to the spa, so the massage is wrong.
  - id: q36
    skill: listening
    audioText: Attention, guests on the castle tour. The theater is busy, so please wait in the library. Your guide will walk you to the pier.
    voice: female
    prompt: Where does the tour meet?
    instruction:
      tr: Tur nerede toplanıyor?
    answer: in the library
    distractors:
      - in the theater
      - in the lobby
      - on the pier
    tr: Misafirler kütüphanede bekleyecek; iskeleye sonra gidilecek.
    en: They wait in the library and go to the pier afterward.
  - id: q37
    skill: reading
    passage: "Night log: Ms. Grant canceled her wake-up call. Mr. Silva will call us when he needs his car. Mr. Novak wants to hear from us as soon as his suitcase arrives, at about 9:00. Ms. Chen has checked out."
    prompt: Who must you call this morning?
    instruction:
      tr: Bu sabah kimi aramalısınız?
    answer: Mr. Novak
    distractors:
      - Ms. Grant
      - Mr. Silva
      - Ms. Chen
    tr: '"Wants to hear from us" bizden haber bekliyor demektir.'
    en: Mr. Novak "wants to hear from us".
  - id: q38
    skill: reading
    passage: Cancellation is free until 48 hours before arrival. After that, we charge half of the first night. Mr. Reed booked two nights at €100 each, from Friday. He canceled on Monday of that week.
    prompt: How much does this guest pay for canceling?
    instruction:
      tr: Bu misafir iptal için ne kadar öder?
    answer: nothing
    distractors:
      - €50
      - €100
      - €200
    tr: Pazartesi, cumadan 48 saatten fazla öncedir; iptal ücretsiz.
    en: Monday is more than 48 hours before Friday.
  - id: q39
    skill: reading
    passage: Dear Reception, the twin room is still right for us, and please use the same card. Our conference has moved, however, so we need everything exactly one week later. The driver can still meet us at 3:00.
    prompt: What does the guest want to change?
    instruction:
      tr: Misafir neyi değiştirmek istiyor?
    answer: the dates
    distractors:
      - the room type
      - the credit card
      - the transfer time
    tr: Her şey bir hafta sonraya kayıyor; değişen tarihler.
    en: They need everything one week later.
  - id: q40
    skill: reading
    passage: "Gym: 6 a.m. to 9 p.m. daily. Sauna: noon to 10 p.m., closed on Mondays. Pool: closes one hour after the gym. Shop: until 8 p.m., or 11 p.m. on weekends."
    prompt: Which place is open at 9:30 on Monday evening?
    instruction:
      tr: Pazartesi akşamı 9.30'da neresi açık?
    answer: the pool
    distractors:
      - the gym
      - the sauna
      - the shop
    tr: Havuz spor salonundan bir saat sonra, 10'da kapanıyor.
    en: The pool closes at ten, an hour after the gym.
  - id: q41
    skill: reading
    passage: "Mrs. Bell uses a wheelchair and must be back by 2:00. Castle: 9:00–12:00, many steep steps. Market: 1:00–3:00, flat streets. Island: 8:00–1:00, by tender, no wheelchairs. Vineyard: 9:30–1:30, bus with a ramp, no steps."
    prompt: Which tour is right for this guest?
    instruction:
      tr: Bu misafire hangi tur uygun?
    answer: the vineyard tour
    distractors:
      - the castle tour
      - the market tour
      - the island tour
    tr: Hem basamaksız olan hem de ikiden önce biten tek tur bağ turu.
    en: Only the vineyard tour has no steps and ends before two.
  - id: q42
    skill: reading
    passage: Dear guests, due to rough seas we will stay in Rhodes tonight and spend Tuesday at sea instead of in Mykonos. Santorini moves from Wednesday to Thursday, and we will visit Bodrum a day early.
    prompt: Which port will the ship skip?
    instruction:
      tr: Gemi hangi limana uğramayacak?
    answer: Mykonos
    distractors:
      - Rhodes
      - Bodrum
      - Santorini
    tr: Mykonos yerine denizde kalınacak; diğer limanların yalnızca günü değişiyor.
    en: A day at sea replaces Mykonos. The others only change days.
  - id: q43
    skill: reading
    passage: When a guest complains, receptionists may give up to €40 to spend in our restaurant. Any change of room or departure time needs the duty manager's approval, and so does removing a garage charge.
    prompt: What can you offer without asking the duty manager?
    instruction:
      tr: Nöbetçi müdüre sormadan ne sunabilirsiniz?
    answer: a dinner voucher
    distractors:
      - a room upgrade
      - a late checkout
      - free parking
    tr: Restoranda harcanacak 40 avro bir yemek kuponudur; diğerleri onay ister.
    en: Money to spend in the restaurant is a voucher.
  - id: q44
    skill: reading
    passage: "Silver bracelet, room 506: found by a housekeeper, who gave it to her supervisor. It is locked in the supervisor's desk until security collects it tomorrow. The owner has asked the front desk to mail it."
    prompt: Where is the bracelet now?
    instruction:
      tr: Bileklik şu anda nerede?
    answer: in the housekeeping office
    distractors:
      - in the front desk safe
      - in the security office
      - in the mail
    tr: Bileklik yarına kadar kat şefinin masasında kilitli.
    en: It is in the housekeeping supervisor's desk until tomorrow.
  - id: q45
    skill: reading
    passage: "Review: \"The bed was a little soft, but we slept well. Breakfast was simple and fresh, and it's an easy walk to the old town. I just can't forgive standing in line for fifty minutes to get our key.\""
    prompt: What did the guest like least?
    instruction:
      tr: Misafir en az neyi beğenmiş?
    answer: the check-in
    distractors:
      - the bed
      - the breakfast
      - the location
    tr: Anahtar için elli dakika beklemek giriş işlemiyle ilgilidir.
    en: Waiting for the key is part of check-in.
  - id: q46
    skill: grammar
    prompt: Your room ___ ready now, Mr. Adams.
    answer: is
    distractors:
      - are
      - am
      - be
    tr: Tekil özneyle is kullanılır.
    en: A singular subject takes "is".
  - id: q47
    skill: grammar
    prompt: How ___ you spell your street name?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: do
    distractors:
      - are
      - does
      - is
    tr: You ve spell fiiliyle soru do ile kurulur.
    en: A question with "you" and "spell" uses "do".
  - id: q48
    skill: grammar
    prompt: Could you ___ your address here, please?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: write
    distractors:
      - to write
      - writing
      - wrote
    tr: Could you'dan sonra fiil yalın gelir.
    en: Use the base verb after "could you".
  - id: q49
    skill: grammar
    prompt: The sauna is closed ___ Sundays.
    answer: "on"
    distractors:
      - in
      - at
      - to
    tr: Günlerle on kullanılır.
    en: Use "on" with days.
  - id: q50
    skill: grammar
    prompt: Go past the elevators and ___ right.
    answer: turn
    distractors:
      - turning
      - to turn
      - turns
    tr: Yol tarifi yalın fiille verilir.
    en: Directions use the base verb.
  - id: q51
    skill: grammar
    prompt: Mr. Olsen says that ___ wife has both cruise cards.
    answer: his
    distractors:
      - her
      - he
      - him
    tr: Sahip erkek olduğu için his kullanılır.
    en: The owner is a man, so use "his".
  - id: q52
    skill: grammar
    prompt: I'm sorry, she ___ to another guest at the moment.
    answer: is speaking
    distractors:
      - is speak
      - speaking
      - has speak
    tr: Şu anda süren eylem is + -ing ile anlatılır.
    en: Use "is" and -ing with "at the moment".
  - id: q53
    skill: grammar
    prompt: The caller would like ___ a double room for May.
    answer: to book
    distractors:
      - book
      - booking
      - booked
    tr: Would like'tan sonra to + fiil gelir.
    en: '"Would like" takes "to" and the verb.'
  - id: q54
    skill: grammar
    prompt: Leave your bags here, and the bellhop ___ them up.
    answer: will bring
    distractors:
      - will brings
      - will to bring
      - is bring
    tr: Söz verirken will + yalın fiil kullanılır.
    en: Use "will" and the base verb for a promise.
  - id: q55
    skill: grammar
    prompt: ___ any good restaurants near the harbor?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: Are there
    distractors:
      - Is there
      - Have there
      - Do there
    tr: Çoğul isimle soru are there ile başlar.
    en: Use "are there" with a plural noun.
  - id: q56
    skill: grammar
    prompt: The train is ___ than a taxi at this time of day.
    answer: faster
    distractors:
      - more faster
      - fastest
      - as fast
    tr: Kısa sıfat than'den önce -er alır.
    en: A short adjective takes -er before "than".
  - id: q57
    skill: grammar
    prompt: If your flight ___ late tonight, we'll keep the room for you.
    answer: is
    distractors:
      - will be
      - would be
      - being
    tr: If'ten sonra gelecek için de geniş zaman kullanılır.
    en: Use the present after "if" for a future condition.
  - id: q58
    skill: grammar
    prompt: We ___ move you to a quieter room.
    answer: are going to
    distractors:
      - going to
      - are going
      - are go to
    tr: Plan be going to + fiil ile anlatılır.
    en: The pattern is "be going to" and the verb.
  - id: q59
    skill: grammar
    prompt: I see that you ___ two photos on Tuesday.
    answer: bought
    distractors:
      - buy
      - have bought
      - were buy
    tr: Geçmişte belli bir gün için geçmiş zaman kullanılır.
    en: Use the past simple with a finished day.
  - id: q60
    skill: grammar
    prompt: A guest has handed in a ___ bag.
    answer: small red leather
    distractors:
      - leather small red
      - red leather small
      - leather red small
    tr: "Sıra: boyut, renk, malzeme."
    en: The order is size, color, material.
  - id: q61
    skill: grammar
    prompt: Visitors ___ to use the pool.
    answer: aren't allowed
    distractors:
      - don't allowed
      - aren't allow
      - not allowed
    tr: Yasak be not allowed to ile söylenir.
    en: The pattern is "be allowed to".
  - id: q62
    skill: grammar
    prompt: ___ you had anything from the minibar today?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: Have
    distractors:
      - Did
      - Were
      - Do
    tr: Had üçüncü hâldir; soru have ile başlar.
    en: The present perfect question starts with "have".
  - id: q63
    skill: grammar
    prompt: We could ___ you a suite at our partner hotel.
    answer: offer
    distractors:
      - offering
      - to offer
      - offered
    tr: Could'dan sonra fiil yalın gelir.
    en: Use the base verb after "could".
  - id: q64
    skill: grammar
    prompt: Can you tell me what medicine ___?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: he takes
    distractors:
      - does he take
      - takes he
      - he does takes
    tr: Dolaylı soruda düz cümle sırası kullanılır.
    en: An indirect question has normal word order.
  - id: q65
    skill: grammar
    prompt: Ms. Park ___ me that she was leaving early.
    answer: told
    distractors:
      - said
      - spoke
      - talked
    tr: Ardından doğrudan kişi gelen fiil tell'dir.
    en: Only "told" takes "me" directly.
  - id: q66
    skill: grammar
    prompt: The tenders aren't running ___ the fog.
    answer: because of
    distractors:
      - because
      - due
      - so that
    tr: İsimden önce because of gelir.
    en: Use "because of" before a noun.
  - id: q67
    skill: vocabulary
    prompt: Please wait on the sofa in the ___, next to the front desk.
    answer: lobby
    distractors:
      - sauna
      - elevator
      - gangway
    tr: "Lobi: lobby."
    en: The lobby is the entrance hall.
  - id: q68
    skill: vocabulary
    prompt: We hold €100 on your card as a ___ and release it when you leave.
    answer: deposit
    distractors:
      - refund
      - rate
      - voucher
    tr: "Depozito: deposit."
    en: A deposit is money that is held and given back.
  - id: q69
    skill: vocabulary
    prompt: Twelve o'clock in the middle of the day is ___.
    answer: noon
    distractors:
      - midnight
      - evening
      - dawn
    tr: "Öğlen on iki: noon."
    en: Noon is 12:00 in the daytime.
  - id: q70
    skill: vocabulary
    prompt: On a ship, "toward the back" is ___.
    answer: aft
    distractors:
      - forward
      - aboard
      - ashore
    tr: "Kıç tarafı: aft."
    en: Aft is the back of a ship.
  - id: q71
    skill: vocabulary
    prompt: Please ___ the line while I find the manager.
    answer: hold
    distractors:
      - wait
      - stay
      - stand
    tr: "Hatta kalmak: hold the line."
    en: The phrase is "hold the line".
  - id: q72
    skill: vocabulary
    prompt: A room with two separate beds is a ___ room.
    answer: twin
    distractors:
      - single
      - pair
      - couple
    tr: "İki ayrı yataklı oda: twin room."
    en: A twin room has two single beds.
  - id: q73
    skill: vocabulary
    prompt: Your plug doesn't fit? I can lend you an ___.
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: adapter
    distractors:
      - iron
      - envelope
      - invoice
    tr: "Priz dönüştürücü: adapter."
    en: An adapter makes a foreign plug fit.
  - id: q74
    skill: vocabulary
    prompt: The museum is very close. You can get there on ___.
    answer: foot
    distractors:
      - feet
      - walk
      - leg
    tr: "Yürüyerek: on foot."
    en: The phrase is "on foot".
  - id: q75
    skill: vocabulary
    prompt: The path to the castle goes up a very ___ hill.
    answer: steep
    distractors:
      - deep
      - busy
      - loud
    tr: "Dik: steep."
    en: A steep hill rises quickly.
  - id: q76
    skill: vocabulary
    prompt: We love it here. Can we ___ our stay by two nights?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: extend
    distractors:
      - expect
      - exchange
      - explain
    tr: "Süreyi uzatmak: extend."
    en: To extend a stay is to make it longer.
  - id: q77
    skill: vocabulary
    prompt: The ice machine is broken. Put an "out of ___" sign on it.
    answer: order
    distractors:
      - work
      - line
      - place
    tr: "Arızalı: out of order."
    en: '"Out of order" means not working.'
  - id: q78
    skill: vocabulary
    prompt: The bank didn't accept the payment. The card was ___.
    answer: declined
    distractors:
      - described
      - included
      - upgraded
    tr: "Kartın reddedilmesi: declined."
    en: A declined card is refused by the bank.
  - id: q79
    skill: vocabulary
    prompt: For privacy reasons, we never ___ room numbers.
    answer: give out
    distractors:
      - give in
      - check out
      - fill out
    tr: "Bilgiyi başkasına vermek: give out."
    en: To give out information is to share it.
  - id: q80
    skill: vocabulary
    prompt: We have sold more rooms than we have. The hotel is ___.
    answer: overbooked
    distractors:
      - nonrefundable
      - locked out
      - available
    tr: "Kapasiteden fazla satılmış: overbooked."
    en: An overbooked hotel has too many reservations.
  - id: q81
    skill: vocabulary
    prompt: You booked a standard room, but we've ___ you to a suite.
    answer: upgraded
    distractors:
      - refunded
      - canceled
      - charged
    tr: "Daha iyi odaya geçirmek: upgrade."
    en: To upgrade is to give something better.
  - id: q82
    skill: vocabulary
    prompt: He has opened his eyes and he's talking. He is ___.
    answer: conscious
    distractors:
      - complimentary
      - confirmed
      - confidential
    tr: "Bilinci açık: conscious."
    en: A conscious person is awake and responds.
  - id: q83
    skill: vocabulary
    prompt: At the end of a shift, I tell the next receptionist the news. This is the ___.
    answer: handover
    distractors:
      - hallway
      - extension
      - checkout
    tr: "Vardiya devri: handover."
    en: The handover passes information to the next shift.
  - id: q84
    skill: vocabulary
    prompt: Tell me the child's age, hair color and clothes. I need a ___.
    answer: description
    distractors:
      - prescription
      - reservation
      - registration
    tr: "Eşkâl, tarif: description."
    en: A description says how someone looks.
  - id: q85
    skill: vocabulary
    prompt: The list of ports and dates for a cruise is the ___.
    answer: itinerary
    distractors:
      - statement
      - gratuity
      - logbook
    tr: "Rota, gezi programı: itinerary."
    en: An itinerary is the plan of a trip.
  - id: q86
    skill: vocabulary
    prompt: The small boat that takes guests from the ship to the shore is a ___.
    answer: tender
    distractors:
      - deck
      - cabin
      - gangway
    tr: "Gemiden kıyıya yolcu taşıyan bot: tender."
    en: A tender carries guests when the ship can't dock.
  - id: q87
    skill: vocabulary
    prompt: My key is inside the room, and the door has closed. I'm ___.
    answer: locked out
    distractors:
      - checked out
      - put through
      - handed in
    tr: "Kapıda kalmak: be locked out."
    en: A person who is locked out can't get in.
  - id: q88
    skill: vocabulary
    prompt: The ___ for this room is €120 per night.
    answer: rate
    distractors:
      - float
      - fare
      - wage
    tr: "Oda fiyatı: rate."
    en: The price of a room is its rate.
  - id: q89
    skill: vocabulary
    prompt: I just need your ___ at the bottom of the form. Here's a pen.
    answer: signature
    distractors:
      - signal
      - sign
      - design
    tr: İmza signature'dır; sign isim olarak levha demektir.
    en: The noun is "signature". A sign is a notice.
  - id: q90
    skill: vocabulary
    prompt: The captain will make an ___ over the loudspeakers at noon.
    answer: announcement
    distractors:
      - excursion
      - emergency
      - account
    tr: "Anons: announcement."
    en: An announcement gives news to everyone.
