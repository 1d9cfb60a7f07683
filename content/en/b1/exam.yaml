questions:
  - id: q1
    skill: listening
    audioText: I've been working in the bar for the last eight months. Before that, I spent over two years in the restaurant, so I've been with the company for three years now.
    prompt: How long did the speaker work in the restaurant?
    answer: more than two years
    distractors:
      - exactly three years
      - eighteen months
      - eight months
    tr: Restoranda iki yıldan fazla çalışmış; sekiz ay bar, üç yıl ise toplam süre.
    en: The speaker spent "over two years" there. Three years is the total.
  - id: q2
    skill: listening
    audioText: I've been painting the walls all day, and there's still one to go. I've done the ceiling, but I haven't measured the windows for the curtains or ordered the carpet.
    prompt: Which job in the apartment is finished?
    answer: the ceiling
    distractors:
      - the walls
      - the curtains
      - the carpet
    tr: "\"I've done the ceiling\" bitmiş işi, \"I've been painting\" süren işi anlatır."
    en: "\"I've done the ceiling\" is a finished job. The walls are still in progress."
  - id: q3
    skill: listening
    audioText: The roads were empty, and I reached the harbor at ten with all my luggage. Only then did I realize that they had moved the departure to nine thirty.
    prompt: Why did the traveler miss the ferry?
    answer: It left earlier than first planned.
    distractors:
      - She had misread her ticket.
      - She had gone back for her luggage.
      - Her watch was half an hour slow.
    tr: Limana saat onda varmış, ama kalkış dokuz buçuğa alınmış.
    en: She arrived at ten, but the departure had been moved to nine thirty.
    voice: female
  - id: q4
    skill: listening
    audioText: We've booked two places on the waterfall tour, and I know that it's a long drive and we leave at eight. I was just wondering if lunch is included.
    prompt: What does the passenger already know about the excursion?
    answer: that the drive takes a long time
    distractors:
      - that lunch is included
      - that only two places are left
      - that the bus returns at eight
    tr: Yolun uzun olduğunu ve sekizde çıkılacağını biliyor; öğle yemeğini ise soruyor.
    en: The passenger knows that it's a long drive, and is asking about lunch.
  - id: q5
    skill: listening
    audioText: I get along with Marco really well. He's cheerful, generous and completely reliable. But he snores so loudly that I hardly get any rest.
    prompt: What does the speaker like about Marco?
    answer: You can depend on him.
    distractors:
      - He keeps the cabin tidy.
      - He is quiet at night.
      - He gives good advice.
    tr: '"Completely reliable" ona güvenilebileceğini söyler. Geceleri ise horluyor.'
    en: '"Completely reliable" means that you can depend on him. At night he snores.'
  - id: q6
    skill: listening
    audioText: The landlord won't let us paint anything, and we aren't allowed to smoke, even outside. He doesn't mind cats, although he made our neighbor give away her puppy.
    prompt: What does the landlord allow?
    answer: keeping a cat
    distractors:
      - smoking outside
      - painting the walls
      - having small parties
    tr: "\"He doesn't mind cats\": kediye izin var. Boya ve dışarıda bile sigara yasak."
    en: He "doesn't mind cats". Painting and smoking, even outside, are not allowed.
  - id: q7
    skill: listening
    audioText: There's no fee as long as you make the transfer online, unless it's less than five hundred dollars. At the counter, we always charge four dollars.
    prompt: When is there a fee for an online transfer?
    answer: when it is less than $500
    distractors:
      - when it is over $1,000
      - when it is urgent
      - when it is sent abroad
    tr: "\"Unless it's less than five hundred dollars\": 500 doların altındaki havale ücretlidir."
    en: It is free online "unless it's less than five hundred dollars".
  - id: q8
    skill: listening
    audioText: If I won the lottery, I'd give most of the money to the children's hospital and stay at the restaurant. My brother would quit his job and buy a yacht.
    prompt: What would the speaker's brother do if he won the lottery?
    answer: stop working
    distractors:
      - open a restaurant
      - travel around the world
      - help a children's hospital
    tr: Kardeşi işi bırakıp yat alırdı; hastaneye yardım edecek olan konuşan kişi.
    en: The brother would quit his job. It is the speaker who would help the hospital.
  - id: q9
    skill: listening
    audioText: A break would mean six weeks on crutches, but luckily the X-ray shows that it's only swollen. Still, you'd better stay off it for ten days.
    prompt: For how long should the patient avoid walking on the ankle?
    answer: ten days
    distractors:
      - two weeks
      - six weeks
      - three days
    tr: Röntgende kırık yok; hastanın on gün ayağının üstüne basmaması gerekiyor.
    en: The X-ray shows no break, and the patient should not walk on the ankle for ten days.
  - id: q10
    skill: listening
    audioText: The palace was designed in eighteen ninety. Most of it was destroyed by fire in nineteen fifty. Ten years later it was restored and turned into a hotel.
    prompt: When did the palace become a hotel?
    answer: in 1960
    distractors:
      - in 1950
      - in 1990
      - in 1980
    tr: Saray 1950'de yanmış, on yıl sonra otele dönüştürülmüş.
    en: The fire was in 1950, and it became a hotel ten years later.
  - id: q11
    skill: listening
    audioText: Solar panels will be installed next spring, and our glass will be recycled starting in June. The plastic straws have been replaced, but food waste must still be reduced.
    prompt: For which change does the speaker give no date, although it is still needed?
    answer: wasting less food
    distractors:
      - using less water
      - recycling the glass
      - replacing plastic straws
    tr: '"Food waste must still be reduced": bunun için tarih verilmiyor. Pipetler zaten değişmiş.'
    en: Food waste "must still be reduced", with no date. The straws have already been replaced.
  - id: q12
    skill: listening
    audioText: Mrs. Owen called about her table for six on Friday. She said that they would come a day later, and she mentioned that two of her friends had canceled.
    prompt: What is Mrs. Owen's reservation now?
    answer: Saturday, for four
    distractors:
      - Saturday, for eight
      - Thursday, for four
      - Thursday, for eight
    tr: Bir gün sonra, yani cumartesi gelecekler; altı kişiden ikisi iptal etti.
    en: They are coming a day later, on Saturday, and two of the six have canceled.
  - id: q13
    skill: listening
    audioText: I'd prepared answers about my strengths and my salary, and I had my certificates ready. But all she wanted to know was why I had left my last hotel.
    prompt: What did the interviewer ask about?
    answer: the speaker's last job
    distractors:
      - the speaker's weaknesses
      - the speaker's future plans
      - the speaker's certificates
    tr: Yalnızca önceki işinden neden ayrıldığı sorulmuş.
    en: She only asked why the speaker had left the last hotel.
  - id: q14
    skill: listening
    audioText: It's much too small for Mrs. Lee, so it must be her daughter's. It can't be the previous guest's, because we checked the room after he left.
    prompt: Why can't the bracelet be the previous guest's?
    answer: The room was checked after he left.
    distractors:
      - It is much too small for him.
      - He has already been asked about it.
      - He was traveling alone.
    tr: Önceki misafir ayrıldıktan sonra oda kontrol edilmiş. Bileklik ona değil, Bayan Lee'ye küçük.
    en: They checked the room after he left. "Too small" is about Mrs. Lee.
  - id: q15
    skill: listening
    audioText: I'm glad the engine is fine, but your estimate is more than I can afford. I'll have the brakes fixed now and get the tires changed next month.
    prompt: What does the customer decide about the tires?
    answer: to have them changed next month
    distractors:
      - to have them changed next week
      - to buy cheaper ones elsewhere
      - to have only two of them changed
    tr: Frenler şimdi yapılacak, lastikler gelecek ay değişecek.
    en: The brakes will be fixed now, and the tires changed next month.
  - id: q16
    skill: listening
    audioText: We weren't able to reach the cave, and I had to surface after twenty minutes. The dolphins were too fast for my camera, but I managed to get a photo of a turtle.
    prompt: What did the diver succeed in doing?
    answer: photographing a turtle
    distractors:
      - photographing a dolphin
      - getting into the cave
      - getting close to a shark
    tr: '"Managed to" başarılan işi gösterir: kaplumbağanın fotoğrafını çekmiş.'
    en: '"Managed to" shows success: the diver photographed a turtle.'
  - id: q17
    skill: listening
    audioText: The microwave arrived damaged. Although it's kind of you to offer another one and ten percent off, I've already bought one elsewhere, so I'd rather have a refund.
    prompt: What has the store offered the caller?
    answer: a replacement and a discount
    distractors:
      - a replacement or a refund
      - a repair or a refund
      - a repair and free delivery
    tr: Mağaza yeni bir ürün (another one) ve yüzde on indirim (ten percent off) teklif etmiş.
    en: '"Another one" is a replacement, and "ten percent off" is a discount.'
  - id: q18
    skill: listening
    audioText: I've tried to drink less coffee, without success, and I keep staying up late and eating burgers. But at least I gave up cigarettes in May.
    prompt: Which habit has the speaker already changed?
    answer: smoking
    distractors:
      - drinking coffee
      - going to bed late
      - eating fast food
    tr: Sigarayı mayısta bırakmış; ötekileri değiştirememiş.
    en: The speaker gave up cigarettes in May, but has not changed the rest.
  - id: q19
    skill: listening
    audioText: I used to get seasick, but not anymore. I'm used to my bunk bed now, and to all the accents. I just can't get used to having no privacy.
    prompt: What does the waiter still find hard on board?
    answer: never being alone
    distractors:
      - being far from family
      - understanding accents
      - sleeping in a bunk bed
    tr: Mahremiyetin olmamasına hâlâ alışamamış.
    en: He still cannot get used to having no privacy.
  - id: q20
    skill: listening
    audioText: The river bridge is open again after last night's flood. However, lightning has cut the power in the north of town, and as a result the school there is closed.
    prompt: Why is the school closed?
    answer: It has no electricity.
    distractors:
      - Its classrooms are flooded.
      - The bridge to it is closed.
      - Lightning damaged its roof.
    tr: Yıldırım yüzünden elektrik kesilmiş; okul bu yüzden kapalı. Sel ise köprüyü etkilemiş.
    en: Lightning cut the power, and the school is closed as a result. The flood affected the bridge.
  - id: q21
    skill: listening
    audioText: A man with curly hair, in a uniform, tried to stop him. But the one who grabbed it had no hair at all and was wearing an expensive suit.
    prompt: Who tried to stop the thief?
    answer: a curly-haired man in a uniform
    distractors:
      - a bald man in a uniform
      - a curly-haired man in a suit
      - a bald man in a suit
    tr: Durdurmaya çalışan kıvırcık saçlı ve üniformalı; hırsız ise kel ve takım elbiseli.
    en: The man with curly hair and a uniform tried to stop him. The thief was bald.
  - id: q22
    skill: listening
    audioText: I serve my last lunch on Saturday. My flight lands at ten on Sunday morning, and then it's four hours by car to the coast. By three, I'll be sunbathing.
    prompt: What will the speaker be doing at noon on Sunday?
    answer: sitting in a car
    distractors:
      - lying on the beach
      - serving lunch
      - sitting on a plane
    tr: Uçak saat onda iniyor, ardından dört saatlik araba yolculuğu var; öğlen yolda olacak.
    en: The flight lands at ten and the drive takes four hours, so at noon the speaker is on the road.
  - id: q23
    skill: listening
    audioText: The majority of guests loved the breakfast, and none of them complained about the staff. A few found the beds too hard. Unfortunately, very few were satisfied with the internet.
    prompt: What does the speaker say about the beds?
    answer: A few guests found them too hard.
    distractors:
      - A few guests found them too soft.
      - Very few guests liked them.
      - Most guests loved them.
    tr: '"A few found the beds too hard": birkaç misafir sert bulmuş. "Very few" internet için söyleniyor.'
    en: A few found them too hard. "Very few were satisfied" is about the internet.
  - id: q24
    skill: listening
    audioText: My old boss encouraged me to apply for that promotion. If I had listened to him, I would have had to leave the kitchen, and I would have hated that.
    prompt: What really happened in the speaker's career?
    answer: She did not apply, and she is glad.
    distractors:
      - She did not apply, and she regrets it.
      - She applied, and she is glad.
      - She applied, and she regrets it.
    tr: '"If I had listened" şefini dinlemediğini, yani başvurmadığını gösterir. Mutfaktan ayrılmayı hiç istemezmiş.'
    en: '"If I had listened" shows that she did not apply. She would have hated leaving the kitchen, so she is glad.'
    voice: female
  - id: q25
    skill: reading
    passage: The volcano excursion includes a two-hour climb on narrow paths, so it is not suitable for wheelchairs. Children under twelve pay the full price but are not allowed beyond the halfway café, where a guide will wait with them. Guests over seventy need a doctor's note. We recommend bringing a jacket in case the weather changes.
    prompt: What is the rule for an 11-year-old on the volcano excursion?
    answer: The child can do half of the climb.
    distractors:
      - The child has to stay behind.
      - The child needs a doctor's note.
      - The child can join for free.
    tr: On iki yaşından küçükler yalnızca yolun yarısındaki kafeye kadar çıkabiliyor.
    en: Children under twelve may go only as far as the halfway café.
  - id: q26
    skill: reading
    passage: Hi Paul, I hate to let you down. I'd found a babysitter and even swapped my Saturday shift, but my sister, who was going to drive me, has the flu, and no buses run to your village. Could we put it off until the 20th? I'm still really looking forward to seeing your cottage. Dana
    prompt: Why can't Dana visit Paul on Saturday?
    answer: She has no way of getting there.
    distractors:
      - She has to look after a child.
      - She has caught the flu.
      - She has to work an extra shift.
    tr: Dana'yı arabayla götürecek olan kız kardeşi hastalanmış ve otobüs de yok.
    en: Her sister was going to drive her, and there is no bus.
  - id: q27
    skill: reading
    passage: Bright, furnished apartment in a peaceful neighborhood, $600 a month. The first month's rent and a deposit of two months' rent must be paid before you get the keys. Electricity, about $50 a month, is not included and is charged at the end of each month.
    prompt: What must a new tenant pay before moving in?
    answer: $1,800
    distractors:
      - $1,200
      - $1,250
      - $650
    tr: "İlk kira (600) ve iki kira tutarında depozito (1.200): toplam 1.800 dolar. Elektrik sonra ödenir."
    en: The first month ($600) plus a deposit of two months ($1,200). Electricity is paid later.
  - id: q28
    skill: reading
    passage: From the first chapter, the plot is fascinating, and the way the detective finally solves the crime is absolutely brilliant. Despite this, I was glad to finish it, since the same story could have been told in half as many pages. The author's earlier novels were better.
    prompt: What is the reviewer's opinion of the novel?
    answer: It is exciting, but much too long.
    distractors:
      - It is good, apart from the ending.
      - It is slow, but the ending is good.
      - It is the author's best book so far.
    tr: Olay örgüsü sürükleyici, sonu da iyi; ancak aynı hikâye yarısı kadar sayfada anlatılabilirdi.
    en: The plot and the ending are praised, but the story needs only half as many pages.
  - id: q29
    skill: reading
    passage: The airport bus was already waiting outside when the receptionist handed Leyla her bill and she looked for her credit card. She was starting to panic when the phone rang. She had left her purse in a café, and a waiter had found the hotel's key card in it.
    prompt: Where was Leyla when she noticed that something was missing?
    answer: in the lobby of her hotel
    distractors:
      - on her way to the airport
      - at the check-in desk
      - at a table in a café
    tr: Kartını otelde hesabı öderken aramış; o sırada henüz otobüse binmemişti.
    en: She looked for her card when the receptionist gave her the bill.
  - id: q30
    skill: reading
    passage: To reduce waste, towels will no longer be replaced daily unless they have been left on the floor. Those that are hanging up should be changed every second day, and sheets every third. When a guest checks out, everything must be sent to the laundry, whether it looks used or not.
    prompt: How often should housekeepers change a towel that is hanging up in an occupied room?
    answer: every other day
    distractors:
      - every three days
      - once a week
      - only on request
    tr: Asılı havlular iki günde bir (every second day) değiştiriliyor.
    en: '"Every second day" means every other day.'
  - id: q31
    skill: reading
    passage: Since we moved out of the city, my commute has been longer, though the trains are so frequent that I hardly mind. I do wish the rent were lower. But the village has every store we need, and the longer we stay, the more I enjoy the quiet. I wouldn't go back even if you paid me. Kemal
    prompt: What would Kemal like to change about life in the village?
    answer: the cost of his home
    distractors:
      - the number of trains
      - the lack of stores
      - the noise at night
    tr: '"I do wish the rent were lower": Kemal kiranın daha düşük olmasını istiyor.'
    en: He wishes that the rent were lower.
  - id: q32
    skill: reading
    passage: If your kettle stops working within two years of the day your order was placed, it will be repaired free of charge, whenever it was delivered. There is no need to register. However, the warranty does not include the cable or any damage caused by dropping the product.
    prompt: When does the warranty on the kettle begin?
    answer: when you order it
    distractors:
      - when you receive it
      - when you register it
      - when you first use it
    tr: Garanti süresi teslimattan değil, siparişten itibaren işler.
    en: The two years are counted from the day of the order.
  - id: q33
    skill: reading
    passage: On the first morning of the holiday, families gather for a feast. Nobody sits down until the children have kissed their parents' hands and been given candy in return. Afterward, they call on older neighbors, who hand out coins instead. Although many people now travel, this custom is still alive in most districts.
    prompt: According to the text, when are children given candy?
    answer: at home before the family meal
    distractors:
      - on visits after the family meal
      - on visits before the family meal
      - at home after the family meal
    tr: Şeker, sofraya oturmadan önce evde veriliyor; komşular ise para veriyor.
    en: They get candy from their parents before the feast. The neighbors give coins.
  - id: q34
    skill: reading
    passage: Last year, 400 guests completed our questionnaire and gave us an average score of 8.4. This year's average is 7.9. However, we should be careful with this result, because the forms were not handed out in August, and we received only 250.
    prompt: What do the survey results show?
    answer: Ratings fell, and fewer guests replied.
    distractors:
      - Ratings fell, but more guests replied.
      - Ratings rose, and more guests replied.
      - Ratings rose, but fewer guests replied.
    tr: Anketi dolduranlar 400'den 250'ye, ortalama puan da 8,4'ten 7,9'a düşmüş.
    en: Replies fell from 400 to 250, and the average went from 8.4 to 7.9.
  - id: q35
    skill: reading
    passage: "The college offers three options: full-time study, evening lectures or an online course. Nina missed the scholarship deadline, but she would rather borrow money than lose a year. She has nobody to look after her son after six, and she never wants to study alone at a computer again. That leaves only one option, and she has just signed up for it."
    prompt: What is Nina going to do?
    answer: become a full-time student
    distractors:
      - attend classes after work
      - take the online course
      - wait for a scholarship
    tr: Akşamları çocuğuna bakıyor, çevrim içi kursu da istemiyor; geriye tam zamanlı eğitim kalıyor.
    en: Evenings are impossible and she won't study online, so only full-time study is left.
  - id: q36
    skill: reading
    passage: The Eagles had been leading by a single goal, the only one of the game, for over an hour when the Lions suddenly scored twice. In the last seconds, the Eagles got the ball past the goalkeeper again, but the referee had already blown the final whistle.
    prompt: How did the game end?
    answer: The Lions won 2–1.
    distractors:
      - The Eagles won 2–1.
      - The Lions won 1–0.
      - The teams tied 2–2.
    tr: Eagles 1–0 öndeyken Lions iki gol atmış; Eagles'ın son golü sayılmamış.
    en: The Eagles led 1–0, the Lions scored twice, and the Eagles' last goal did not count.
  - id: q37
    skill: grammar
    prompt: Your eyes are red. How long ___ at that screen?
    answer: have you been looking
    distractors:
      - are you looking
      - do you look
      - have you been looked
    tr: Geçmişte başlayıp hâlâ süren eylemin süresi have been + -ing ile sorulur.
    en: Use "have been" with -ing to ask how long an activity has been going on.
  - id: q38
    skill: grammar
    prompt: So far today, Olga ___ eleven cabins, and she has three more to do.
    answer: has cleaned
    distractors:
      - has been cleaned
      - is cleaning
      - was cleaning
    tr: Tamamlanan miktar söylenirken present perfect simple kullanılır.
    en: Use the present perfect simple for a completed number.
  - id: q39
    skill: grammar
    prompt: I couldn't pay for the taxi because I ___ my wallet at the gym.
    answer: had left
    distractors:
      - have left
      - was left
      - have been leaving
    tr: Geçmişteki bir olaydan daha önce olan şey past perfect ile anlatılır.
    en: Use the past perfect for something that happened before another past event.
  - id: q40
    skill: grammar
    prompt: It was ___ long shift that I fell asleep in my uniform.
    answer: such a
    distractors:
      - so
      - such
      - too
    tr: Sıfat ve tekil isimden önce such a gelir.
    en: Use "such a" before an adjective and a singular countable noun. "So" goes before an adjective alone.
  - id: q41
    skill: grammar
    prompt: Could you tell me where ___?
    answer: the shuttle bus stops
    distractors:
      - does the shuttle bus stop
      - stops the shuttle bus
      - is the shuttle bus stopping
    tr: Dolaylı soruda düz cümle sırası kullanılır.
    en: An indirect question has the word order of a statement.
  - id: q42
    skill: grammar
    prompt: Your niece hasn't been abroad before, ___?
    answer: has she
    distractors:
      - hasn't she
      - does she
      - was she
    tr: Olumsuz cümleye aynı yardımcı fiille olumlu onay sorusu eklenir.
    en: A negative sentence takes a positive tag with the same auxiliary.
  - id: q43
    skill: grammar
    prompt: I didn't enjoy the second band. – ___ They were much too loud.
    answer: Neither did I.
    distractors:
      - So did I.
      - Neither didn't I.
      - Either did I.
    tr: Olumsuz bir cümleye katılırken neither ve olumlu yardımcı fiil kullanılır.
    en: To agree with a negative sentence, use "neither" and a positive auxiliary.
  - id: q44
    skill: grammar
    prompt: The chef made us ___ the whole fridge again.
    answer: clean
    distractors:
      - to clean
      - cleaning
      - cleaned
    tr: Make + kişi kalıbından sonra fiil to almaz.
    en: After "make" and a person, use the base verb without "to".
  - id: q45
    skill: grammar
    prompt: The door won't open ___ you hold your card against the lock, so keep the card with you.
    answer: unless
    distractors:
      - in case
      - despite
      - as a result
    tr: 'Unless "-medikçe" demektir: kartı okutmadıkça kapı açılmaz.'
    en: '"Unless" means "if not": without the card, the door stays shut.'
  - id: q46
    skill: grammar
    prompt: If we ___ closer to the sea, we would swim every morning.
    answer: lived
    distractors:
      - would live
      - are living
      - will live
    tr: Hayalî durumlarda if'ten sonra geçmiş zaman kullanılır.
    en: In an imaginary situation, "if" is followed by the past simple.
  - id: q47
    skill: grammar
    prompt: The manager is in a bad mood. You'd better ___ her for a day off now.
    answer: not ask
    distractors:
      - not to ask
      - don't ask
      - not asking
    tr: Had better'ın olumsuzu "had better not" ve yalın fiildir.
    en: The negative is "had better not" with the base verb.
  - id: q48
    skill: grammar
    prompt: Ana and I are old friends. I write to her, she writes to me, and we often visit ___.
    answer: each other
    distractors:
      - ourselves
      - themselves
      - us
    tr: Karşılıklı yapılan eylem each other ile anlatılır.
    en: Use "each other" when two people do the same thing to one another. "Ourselves" would mean that each visits herself.
  - id: q49
    skill: grammar
    prompt: This bridge ___ by an Italian architect in 1880.
    answer: was designed
    distractors:
      - designed
      - has been designed
      - was designing
    tr: Geçmişte belli bir tarihteki edilgen eylem was ve üçüncü hâl ile kurulur.
    en: For a passive at a finished past time, use "was" and the past participle.
  - id: q50
    skill: grammar
    prompt: Used batteries must not ___ in the regular trash.
    answer: be thrown
    distractors:
      - throw
      - been thrown
      - be throwing
    tr: "Modal fiille edilgen: must + be + üçüncü hâl."
    en: The passive after a modal is "be" and the past participle.
  - id: q51
    skill: grammar
    prompt: The driver ___ us that the van was waiting outside.
    answer: told
    distractors:
      - said
      - spoke
      - mentioned
    tr: Kişi doğrudan nesne olarak geliyorsa tell kullanılır.
    en: 'Of these verbs, only "tell" takes the listener directly after it: told us, but said to us.'
  - id: q52
    skill: grammar
    prompt: At the interview, they asked me ___ work night shifts.
    answer: if I could
    distractors:
      - that I could
      - if could I
      - what I could
    tr: Evet/hayır sorusu if ve düz cümle sırasıyla aktarılır.
    en: Report a yes/no question with "if" and statement word order.
  - id: q53
    skill: grammar
    prompt: That ___ be Mr. Diaz at the bar. I know for a fact that he flew home yesterday.
    answer: can't
    distractors:
      - must
      - might
      - has to
    tr: Bir şeyin imkânsız olduğundan eminseniz can't kullanılır.
    en: Use "can't" when you are sure that something is impossible.
  - id: q54
    skill: grammar
    prompt: I don't know anything about cars, so I ___ at a garage twice a year.
    answer: have the oil changed
    distractors:
      - have the oil changing
      - make change the oil
      - am changed the oil
    tr: Başkasına yaptırılan iş have + nesne + üçüncü hâl ile anlatılır.
    en: For a job that someone else does for you, use "have", the object and the past participle.
  - id: q55
    skill: grammar
    prompt: The lock was stuck, but in the end we ___ open it.
    answer: managed to
    distractors:
      - could to
      - were able
      - succeeded to
    tr: Zor bir işi bir kez başarmak managed to ile anlatılır.
    en: Use "managed to" for success on one difficult occasion. "Were able" would need "to", and "succeed" takes "in" with -ing.
  - id: q56
    skill: grammar
    prompt: ___ the heavy rain, the delivery arrived on time.
    answer: Despite
    distractors:
      - Although
      - However
      - Even though
    tr: İsimden önce despite gelir; although tam cümle ister.
    en: '"Despite" comes before a noun. "Although" needs a subject and a verb.'
  - id: q57
    skill: grammar
    prompt: That's the woman ___ son owns the bakery.
    answer: whose
    distractors:
      - who
      - who's
      - which
    tr: Sahiplik whose ile gösterilir.
    en: "\"Whose\" shows possession. \"Who's\" means \"who is\" or \"who has\"."
  - id: q58
    skill: grammar
    prompt: Please remember ___ the safe before you go home tonight.
    answer: to lock
    distractors:
      - locking
      - lock
      - to locking
    tr: Yapılması gereken bir işi hatırlamak remember to ile söylenir.
    en: Use "remember to" for something that you still have to do. "Remember" with -ing looks back at the past.
  - id: q59
    skill: grammar
    prompt: What's in this sauce? It tastes ___ lemon and mint.
    answer: like
    distractors:
      - as
      - as if
      - likely
    tr: İsimden önce taste like kullanılır; as if tam cümle ister.
    en: Use "taste like" before a noun. "As if" needs a clause.
  - id: q60
    skill: grammar
    prompt: After six months at sea, I'm used to ___ seven days a week.
    answer: working
    distractors:
      - work
      - worked
      - be working
    tr: "\"Alışkın olmak\" anlamındaki be used to'dan sonra -ing gelir."
    en: '"Be used to" is followed by the -ing form.'
  - id: q61
    skill: grammar
    prompt: The police are in the lobby. Who ___ them?
    answer: called
    distractors:
      - did called
      - was called
      - did they call
    tr: Who özneyi soruyorsa did kullanılmaz.
    en: When "who" is the subject, the question does not need "did".
  - id: q62
    skill: grammar
    prompt: Don't call me at nine tomorrow. I ___ breakfast to two hundred guests then.
    answer: will be serving
    distractors:
      - will serving
      - have been serving
      - will be served
    tr: Gelecekte belli bir anda sürecek eylem will be + -ing ile anlatılır.
    en: Use "will be" with -ing for an action in progress at a future time.
  - id: q63
    skill: grammar
    prompt: The earlier you book, ___ the tickets are.
    answer: the cheaper
    distractors:
      - cheaper
      - the cheapest
      - the more cheap
    tr: Kalıbın iki yarısında da the ve karşılaştırma sıfatı bulunur.
    en: Both halves of the pattern have "the" and a comparative.
  - id: q64
    skill: grammar
    prompt: Those photos are important, so don't forget to ___.
    answer: back them up
    distractors:
      - back up them
      - back it up
      - back up it
    tr: Ayrılabilen deyimsel fiillerde zamir araya girer; photos çoğuldur.
    en: A pronoun goes between "back" and "up", and "photos" is plural, so use "them".
  - id: q65
    skill: grammar
    prompt: This room is so hot. I wish it ___ air conditioning.
    answer: had
    distractors:
      - has
      - will have
      - is having
    tr: Şimdiki durumla ilgili dilekte wish'ten sonra geçmiş zaman gelir.
    en: Use the past simple after "wish" for a present situation.
  - id: q66
    skill: grammar
    prompt: If you had told me about the party last week, I ___ my shift.
    answer: would have changed
    distractors:
      - will have changed
      - had changed
      - would had changed
    tr: Geçmişte gerçekleşmemiş sonuç would have ve üçüncü hâl ile anlatılır.
    en: Use "would have" and the past participle for an unreal past result.
  - id: q67
    skill: vocabulary
    prompt: Once Pete has decided something, nobody can change his mind. He's very ___.
    answer: stubborn
    distractors:
      - generous
      - cheerful
      - homesick
    tr: "Fikrini değiştirmeyen kişi inatçıdır: stubborn."
    en: A stubborn person refuses to change their mind.
  - id: q68
    skill: vocabulary
    prompt: I'd love a bigger apartment, but I can't ___ one on my salary.
    answer: afford
    distractors:
      - owe
      - invest
      - spend
    tr: Afford, bir şeye parası yetmek demektir.
    en: To afford something is to have enough money for it.
  - id: q69
    skill: vocabulary
    prompt: You paid for my lunch yesterday, so I ___ you twelve dollars.
    answer: owe
    distractors:
      - borrow
      - own
      - afford
    tr: '"Owe" borçlu olmak demektir. "Borrow" ödünç almak, "own" ise sahip olmaktır.'
    en: To owe is to have to pay money back. To borrow is to take it in the first place.
  - id: q70
    skill: vocabulary
    prompt: He said that he was sorry, but she still can't ___ him for lying.
    answer: forgive
    distractors:
      - apologize
      - regret
      - recover
    tr: Forgive affetmek demektir; apologize özür dilemektir ve kişiyi nesne olarak almaz.
    en: To forgive is to stop being angry. "Apologize" cannot take a person directly after it.
  - id: q71
    skill: vocabulary
    prompt: The pharmacy can't sell you this medicine without a ___ from your doctor.
    answer: prescription
    distractors:
      - recipe
      - description
      - warranty
    tr: Doktorun yazdığı reçeteye "prescription" denir; "recipe" yemek tarifidir.
    en: A prescription is a doctor's written order for medicine. A recipe is for cooking.
  - id: q72
    skill: vocabulary
    prompt: Please call the bank at once. They said that it's ___ and can't wait.
    answer: urgent
    distractors:
      - available
      - convenient
      - reliable
    tr: "Bekleyemeyecek iş acildir: urgent."
    en: Something urgent cannot wait.
  - id: q73
    skill: vocabulary
    prompt: More than fifty people have ___ for the receptionist's job.
    answer: applied
    distractors:
      - attended
      - achieved
      - announced
    tr: Bir işe başvurmak apply for ile söylenir.
    en: To "apply for" a job is to ask for it officially. The other verbs do not go with "for a job".
  - id: q74
    skill: vocabulary
    prompt: She had changed so much that I didn't ___ her until she said her name.
    answer: recognize
    distractors:
      - realize
      - figure
      - remind
    tr: Birini görünce tanımak recognize'dır; realize bir durumu fark etmektir.
    en: You recognize a person. You realize a fact.
  - id: q75
    skill: vocabulary
    prompt: Our bus ___ on the highway, and we waited two hours for a mechanic.
    answer: broke down
    distractors:
      - let down
      - caught up
      - put off
    tr: Araç bozulunca break down denir.
    en: A vehicle that stops working breaks down.
  - id: q76
    skill: vocabulary
    prompt: Take a deep ___ before you put your head under the water.
    answer: breath
    distractors:
      - breathe
      - lung
      - surface
    tr: İsim breath (nefes), fiil breathe'dir.
    en: '"Breath" is the noun. "Breathe" is the verb.'
  - id: q77
    skill: vocabulary
    prompt: Keep ___ the soup with a spoon so that it doesn't burn.
    answer: stirring
    distractors:
      - steering
      - staring
      - shaking
    tr: Stir kaşıkla karıştırmak demektir.
    en: To stir is to move a liquid around with a spoon.
  - id: q78
    skill: vocabulary
    prompt: Firefighters ___ a family from the roof during the flood.
    answer: rescued
    distractors:
      - escaped
      - restored
      - avoided
    tr: Tehlikeden kurtarmak rescue demektir.
    en: To rescue is to take someone out of danger.
  - id: q79
    skill: vocabulary
    prompt: The police want to speak to any ___ who saw the accident.
    answer: witness
    distractors:
      - audience
      - headline
      - population
    tr: "Olayı gören kişi tanıktır: witness."
    en: A witness is a person who sees something happen.
  - id: q80
    skill: vocabulary
    prompt: The trainer is sick, so we have to ___ the course until next month.
    answer: put off
    distractors:
      - put up with
      - run out of
      - get along
    tr: Put off ertelemek demektir.
    en: To put off is to move to a later time.
  - id: q81
    skill: vocabulary
    prompt: We've ___ clean napkins. Can you get some more from the laundry?
    answer: run out of
    distractors:
      - put up with
      - looked forward to
      - caught up with
    tr: Bir şeyin tükenmesi run out of ile anlatılır.
    en: To run out of something is to have none left.
  - id: q82
    skill: vocabulary
    prompt: I live in a suburb and ___ to the city by train every day.
    answer: commute
    distractors:
      - transport
      - attend
      - adapt
    tr: Ev ile iş arasında her gün gidip gelmek commute'tur.
    en: To commute is to travel regularly between home and work.
  - id: q83
    skill: vocabulary
    prompt: These eagles are extremely ___. Only about forty are left in the country.
    answer: rare
    distractors:
      - seldom
      - average
      - narrow
    tr: 'Çok az bulunan şey nadirdir: rare. "Seldom" (nadiren) ise zarftır.'
    en: Something rare exists only in small numbers. "Seldom" is an adverb that means not often.
  - id: q84
    skill: vocabulary
    prompt: We wanted to split the bill, but my uncle ___ on paying for everyone.
    answer: insisted
    distractors:
      - arranged
      - volunteered
      - encouraged
    tr: '"Insist on" ısrar etmek demektir; öteki fiiller bu anlamda "on" edatını almaz.'
    en: To "insist on" doing something is to say firmly that you will do it. The other verbs do not take "on".
  - id: q85
    skill: vocabulary
    prompt: The ___ for applications is May 31. Anything later will not be accepted.
    answer: deadline
    distractors:
      - headline
      - departure
      - destination
    tr: Son başvuru tarihi deadline'dır.
    en: A deadline is the last date for doing something.
  - id: q86
    skill: vocabulary
    prompt: A real silk scarf for five dollars? What a ___! I'll take two.
    answer: bargain
    distractors:
      - budget
      - deposit
      - currency
    tr: "Değerinden çok ucuza alınan şey kelepirdir: bargain."
    en: A bargain costs much less than it is worth.
  - id: q87
    skill: vocabulary
    prompt: Teaching small children takes a lot of ___, because you have to explain things again and again.
    answer: patience
    distractors:
      - patient
      - privacy
      - permission
    tr: '"Patience" sabır demektir; "patient" ise sıfattır: sabırlı.'
    en: Patience is the ability to stay calm when things take time.
  - id: q88
    skill: vocabulary
    prompt: After a fourteen-hour shift, I was so ___ that I could hardly stand.
    answer: exhausted
    distractors:
      - exhausting
      - jealous
      - unexpected
    tr: '"Exhausted" bitkin demektir; "exhausting" (çok yorucu) ise vardiyanın kendisini niteler.'
    en: '"Exhausted" means extremely tired. "Exhausting" would describe the shift.'
  - id: q89
    skill: vocabulary
    prompt: Let's ___ the wall first, to see if the wardrobe will fit.
    answer: measure
    distractors:
      - increase
      - mention
      - transfer
    tr: Measure ölçmek demektir.
    en: To measure is to find the size of something.
  - id: q90
    skill: vocabulary
    prompt: My English didn't improve overnight. It got better ___, month by month.
    answer: gradually
    distractors:
      - lately
      - immediately
      - suddenly
    tr: Gradually yavaş yavaş demektir.
    en: Gradually means slowly, over a long time.
