questions:
  - id: q1
    skill: listening
    audioText: I have my knife and spoon, thanks, but I have nothing to wipe my hands on.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course. I'll bring you a napkin.
    distractors:
      - Of course. I'll bring you a spoon.
      - Of course. I'll bring you a knife.
      - Of course. I'll bring you a glass.
    tr: Misafir ellerini silecek bir şey, yani peçete istiyor.
    en: "The guest needs something for wiping hands: a napkin."
  - id: q2
    skill: listening
    audioText: I can't walk very far, so I'd like to sit as close to the food as possible.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: There's a table right by the buffet.
    distractors:
      - There's a table free on the terrace.
      - There's a quiet table in the corner.
      - There's a large table for ten.
    tr: Misafir yemeklere yakın oturmak istiyor; bu, büfenin yanındaki masadır.
    en: '"Close to the food" means by the buffet.'
  - id: q3
    skill: listening
    audioText: Hello, this is Pat Miller. I'd like to book a table for Saturday at eight.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Thank you. And for how many people?
    distractors:
      - Thank you. And what's your last name?
      - Thank you. And for what time?
      - Thank you. And for which day?
    tr: Ad, gün ve saat söylendi; eksik olan kişi sayısı.
    en: You have the name, the day and the time. Only the number of people is missing.
  - id: q4
    skill: listening
    audioText: My father will stay in his wheelchair. Could you make some room for it at this side of the table?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Certainly, I'll take this chair away.
    distractors:
      - Certainly, I'll get a high chair.
      - Certainly, I'll add one more place.
      - Certainly, I'll hang it up for you.
    tr: Tekerlekli sandalyeye yer açmak için masadaki sandalye kaldırılır.
    en: The wheelchair needs the space where a chair is now.
  - id: q5
    skill: listening
    audioText: Some water for the table, please. The kind with bubbles. If it's already cold, we don't need anything in it.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: One bottle of sparkling, no ice.
    distractors:
      - One bottle of still water, with ice.
      - One bottle of still water, no ice.
      - One bottle of sparkling, with ice.
    tr: '"With bubbles" gazlı su demektir; misafir içine bir şey istemiyor.'
    en: Water with bubbles is sparkling, and the guest wants nothing in it.
  - id: q6
    skill: listening
    audioText: We aren't in a hurry, and the duck for two looks good. How is it cooked?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: It's roasted in the oven.
    distractors:
      - It comes with rice and a salad.
      - It takes about twenty minutes.
      - It's big enough for two.
    tr: '"How is it cooked?" pişirme yöntemini sorar.'
    en: '"How is it cooked?" asks for the cooking method.'
  - id: q7
    skill: listening
    audioText: I had the salad and the lamb yesterday. Tonight I'll start with the tomato soup, followed by the sea bass.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: The soup and then the fish. Thank you.
    distractors:
      - The soup and then the lamb. Thank you.
      - The salad and then the lamb. Thank you.
      - The salad and then the fish. Thank you.
    tr: Salata ve kuzu dündü; bu akşam çorba ve levrek istiyor.
    en: The salad and the lamb were yesterday. Sea bass is a fish.
  - id: q8
    skill: listening
    audioText: I'd like something light and mild. No meat, please, and I don't like mushrooms.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Then I suggest the steamed fish.
    distractors:
      - Then I suggest the spicy chicken.
      - Then I suggest the mushroom pasta.
      - Then I suggest the large steak.
    tr: Misafir et ve mantar istemiyor; hafif olan buharda balıktır.
    en: The guest wants no meat or mushrooms, and steamed fish is light.
  - id: q9
    skill: listening
    audioText: I don't want any pink in my steak. And could you put the pepper sauce in a little bowl?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Well-done, with the sauce on the side.
    distractors:
      - Rare, with the sauce on the side.
      - Rare, with no sauce.
      - Well-done, with no sauce.
    tr: İçi pembe olmayan et iyi pişmiştir; sos ayrı kapta isteniyor.
    en: No pink means well-done, and a separate bowl means "on the side".
  - id: q10
    skill: listening
    audioText: Bread, cheese and almonds are all fine, but shrimp, crab or fish can put me in the hospital.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: "I'll tell the chef: no seafood."
    distractors:
      - "I'll tell the chef: no tree nuts."
      - "I'll tell the chef: no gluten."
      - "I'll tell the chef: no dairy."
    tr: Karides, yengeç ve balık deniz ürünüdür (seafood).
    en: Shrimp, crab and fish are seafood.
  - id: q11
    skill: listening
    audioText: We don't eat pork. Is there any in this sausage?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: No, it's made with beef.
    distractors:
      - No, we use olive oil.
      - No, we use sugar instead.
      - No, it's served cold.
    tr: Misafir etin türünü soruyor; sosis dana etinden.
    en: The question is about the kind of meat.
  - id: q12
    skill: listening
    audioText: Two eggs, please, cooked in their shells. I don't eat bread, so I'll have some meat with them.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Two boiled eggs with bacon.
    distractors:
      - Two fried eggs with toast.
      - Two fried eggs with bacon.
      - Two boiled eggs with toast.
    tr: Kabuğuyla pişen yumurta haşlamadır; misafir ekmek değil, et istiyor.
    en: Eggs in their shells are boiled, and the guest wants meat, not bread.
  - id: q13
    skill: listening
    audioText: All four of us want regular coffee, black, and we'll drink several cups. Can you leave some on the table?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, I'll bring you a whole pot.
    distractors:
      - Yes, I'll bring you a decaf.
      - Yes, I'll bring some warm milk.
      - Yes, I'll put it in a paper cup.
    tr: Dört kişi birkaç fincan içecek; masaya bir demlik kahve isteniyor.
    en: They want several cups each, left on the table, so they need a pot.
  - id: q14
    skill: listening
    audioText: The buffet looks great, but we'd like to swim first. How late can we come?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: It's open until half past two.
    distractors:
      - The cook is refilling it now.
      - I'll get some clean tongs.
      - They're next to the soup.
    tr: '"How late can we come?" kapanış saatini sorar.'
    en: '"How late can we come?" asks for the closing time.'
  - id: q15
    skill: listening
    audioText: We've all finished, and we need some space to look at our map. Could you help?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course. I'll clear the table now.
    distractors:
      - Of course. I'll leave your plate.
      - Of course. I'll serve them together.
      - Of course. I'll ask the kitchen to wait.
    tr: Herkes yemeğini bitirmiş ve masada yer istiyorlar.
    en: They have finished and want space on the table.
  - id: q16
    skill: listening
    audioText: We'd like a full bottle to go with our dessert. Nothing dry, and not red. What do you recommend?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: This sweet wine would be a good choice.
    distractors:
      - This dry white would be a good choice.
      - This light red would be a good choice.
      - A half bottle would be a good choice.
    tr: Tatlının yanına, sek ve kırmızı olmayan tam bir şişe isteniyor.
    en: They want a full bottle that isn't dry or red.
  - id: q17
    skill: listening
    audioText: The wine is lovely, and it's cold enough. But look, there's somebody's lipstick here, on the edge.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'm sorry. I'll change the glass.
    distractors:
      - I'm sorry. I'll put it on ice.
      - I'm sorry. I'll open a different bottle.
      - I'm sorry. I'll pour some for her now.
    tr: Şarapta sorun yok; kadehte ruj izi var.
    en: The wine is fine. The lipstick is on the glass.
  - id: q18
    skill: listening
    audioText: Our tour bus is leaving right now. Please tell the kitchen not to make my pancakes.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: No problem, I'll cancel it for you.
    distractors:
      - It will be here in five minutes.
      - I'm afraid it's sold out tonight.
      - The omelet is our quickest dish.
    tr: Misafir hemen çıkıyor ve siparişin yapılmamasını istiyor.
    en: The guest is leaving and no longer wants the order.
  - id: q19
    skill: listening
    audioText: This is what I ordered, and the fries are good, but the steak is much too red in the middle for me.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'm sorry. We'll cook it a little longer.
    distractors:
      - I'm sorry. We'll make one with less salt.
      - I'm sorry. I'll bring the dish you ordered.
      - I'm sorry. I'll bring the missing side dish.
    tr: Etin ortası fazla kırmızı; biraz daha pişmesi gerekiyor.
    en: A steak that is too red needs more cooking.
  - id: q20
    skill: listening
    audioText: Oh no! Nothing's broken and the table is dry, but the sauce went all over my new jacket.
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: I'm so sorry. Our laundry will clean it.
    distractors:
      - Don't worry. I'll change the tablecloth.
      - Please don't touch it. I'll get a dustpan.
      - Thank you. I'll put a sign there and mop it.
    tr: Sos misafirin ceketine dökülmüş; ceketin temizlenmesi gerekiyor.
    en: The sauce is on the guest's jacket, so offer to have it cleaned.
  - id: q21
    skill: listening
    audioText: I'd like something here at the table to finish my meal, but I really don't enjoy sweet things.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Then you might like the cheese plate.
    distractors:
      - How nice! I'll put a candle on the cake.
      - Certainly, one dessert with two spoons.
      - Yes, I can send it up to your room.
    tr: Misafir tatlı sevmiyor; peynir tabağı önerilir.
    en: The guest wants something that isn't sweet.
  - id: q22
    skill: listening
    audioText: My friend and I would each like to pay half, in cash. Is that possible?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Of course, I'll split it in two.
    distractors:
      - Of course, I'll bring the card reader.
      - Of course, I'll print a receipt.
      - Of course, I'll put it on your room.
    tr: Yarı yarıya ödemek için hesap ikiye bölünür (split).
    en: To let each person pay half, you split the bill.
  - id: q23
    skill: listening
    audioText: The food and the two bottles are correct. But what's this twelve percent at the bottom? It was on last night's bill, too.
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: That's the service charge, sir.
    distractors:
      - That's for your second bottle, sir.
      - That was on the house, sir.
      - That's our mistake. I'll remove it, sir.
    tr: Her hesabın altına eklenen yüzde, servis ücretidir.
    en: A percentage at the bottom of every bill is the service charge.
  - id: q24
    skill: listening
    audioText: Good morning! I know it's already half past nine. Are you still serving breakfast?
    voice: female
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, until ten o'clock.
    distractors:
      - Yes, from six o'clock.
      - Yes, but only on Fridays.
      - Yes, but you need to book.
    tr: '"Still" servisin sürüp sürmediğini sorar; yanıt bitiş saatini verir.'
    en: '"Still serving" asks if breakfast has ended, so give the closing time.'
  - id: q25
    skill: listening
    audioText: I love everything in this main course, but it's far too much food for me. Can you do anything about that?
    prompt: What do you say to the guest?
    instruction:
      tr: Misafire ne dersiniz?
    answer: Yes, we can make a smaller portion.
    distractors:
      - Yes, you can have fries instead.
      - Yes, we can leave out the onions.
      - Yes, you can have it as a main course.
    tr: Yemek misafire fazla geliyor; küçük porsiyon önerilir.
    en: The only problem is the amount of food.
  - id: q26
    skill: listening
    audioText: The bread and water are ready, but these knives and forks have spots on them.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Okay, I'll polish the cutlery.
    distractors:
      - Okay, I'll fill the pitchers.
      - Okay, I'll fold the napkins.
      - Okay, I'll fill the bread baskets.
    tr: Çatal bıçaklar (cutlery) lekeli; parlatılmaları gerekiyor.
    en: Knives and forks with spots need polishing.
  - id: q27
    skill: listening
    audioText: I'm bringing the menus for the new table by the window. How many do I need?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: There are six of them.
    distractors:
      - They've just ordered.
      - The lady by the window.
      - They both chose the salmon.
    tr: Kaç menü gerektiği soruluyor; yanıt kişi sayısıdır.
    en: '"How many" asks for the number of guests.'
  - id: q28
    skill: listening
    audioText: She's used her pen, and the doctor is with her now. He wants to know exactly what was in her soup.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: I'll get the ingredient list from the chef.
    distractors:
      - I'll get her auto-injector from her bag.
      - I'll call the medical team right now.
      - I'll meet the doctor at the door.
    tr: Doktor gelmiş, kalem kullanılmış; şimdi çorbanın içindekiler soruluyor.
    en: The doctor is already there and wants to know the ingredients.
  - id: q29
    skill: listening
    audioText: "Wait, before you give any back blows: is he making any sound?"
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: Yes, he's coughing loudly.
    distractors:
      - Yes, I gave him five of them.
      - Yes, the doctor is coming.
      - Yes, it was a piece of steak.
    tr: Misafirin ses çıkarıp çıkarmadığı soruluyor. Güçlü öksürüyorsa sırtına vurulmaz.
    en: The question is about sound. A guest who coughs strongly needs no back blows.
  - id: q30
    skill: listening
    audioText: Table thirty is still eating, but the guests at thirteen have left, and their dirty plates are still there.
    voice: female
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: I'll clear table thirteen now.
    distractors:
      - I'll take it to table thirteen now.
      - I'll take it to table thirty now.
      - I'll clear table thirty now.
    tr: Kirli tabaklar 13 (thirteen) numaralı masada.
    en: The dirty plates are on table thirteen.
  - id: q31
    skill: listening
    audioText: I've found twenty soup spoons in the top drawer. Do you know if they're clean?
    prompt: What do you say to your coworker?
    instruction:
      tr: İş arkadaşınıza ne dersiniz?
    answer: I washed them an hour ago.
    distractors:
      - They're in the top drawer.
      - We have about twenty left.
      - Maria took them to the terrace.
    tr: Kaşıkların temiz olup olmadığı soruluyor.
    en: Your coworker has found them and asks if they are clean.
  - id: q32
    skill: listening
    audioText: Listen, everyone. We have only two lobsters left, and the last sea bass has just gone out. Please recommend the lamb.
    voice: female
    prompt: Which dish is sold out?
    instruction:
      tr: Hangi yemek tükendi?
    answer: the sea bass
    distractors:
      - the lobster
      - the lamb
      - the eggplant
    tr: Son levrek az önce çıktı; ıstakozdan hâlâ iki tane var.
    en: The last sea bass has gone. There are still two lobsters.
  - id: q33
    skill: listening
    audioText: We have a table for a quarter past eight. Could we come half an hour earlier? We can? Wonderful.
    prompt: What time is the reservation now?
    instruction:
      tr: Rezervasyon artık saat kaçta?
    answer: "7:45"
    distractors:
      - "7:15"
      - "8:15"
      - "8:45"
    tr: 8.15'ten yarım saat öncesi 7.45'tir.
    en: Half an hour before 8:15 is 7:45.
  - id: q34
    skill: listening
    audioText: My son just doesn't like mushrooms, and my daughter and I eat everything. But my wife gets very sick from sesame.
    prompt: Who has the allergy?
    instruction:
      tr: Kimin alerjisi var?
    answer: the speaker's wife
    distractors:
      - the speaker
      - the speaker's son
      - the speaker's daughter
    tr: Susam eşini hasta ediyor; oğlu yalnızca mantarı sevmiyor.
    en: Sesame makes his wife sick. His son only dislikes mushrooms.
  - id: q35
    skill: listening
    audioText: The bill is seventy-six euros? Here's sixty in cash. Please put the other sixteen on my card.
    prompt: How much does the guest want to pay by card?
    instruction:
      tr: Misafir kartla ne kadar ödemek istiyor?
    answer: €16
    distractors:
      - €60
      - €19
      - €90
    tr: 60 avro nakit, kalan 16 (sixteen) avro kartla ödeniyor.
    en: Sixty is in cash, and sixteen goes on the card.
  - id: q36
    skill: listening
    audioText: You'll have to check your side station and learn the specials, but not until the tables outside are ready.
    voice: female
    prompt: What must you do first?
    instruction:
      tr: Önce ne yapmalısınız?
    answer: set the terrace tables
    distractors:
      - check the side station
      - learn the specials
      - light the chafing dishes
    tr: '"Not until" diğer işlerin dışarıdaki masalardan sonra geldiğini gösterir.'
    en: The other jobs wait until the tables outside are ready.
  - id: q37
    skill: reading
    passage: "Tonight's reservations. Table 3: two adults and their son, 15. Table 8: four adults, one with a wheelchair. Table 15: a couple with a one-year-old. They asked for the window, so they are now at table 11."
    prompt: Which table needs a high chair?
    instruction:
      tr: Hangi masaya mama sandalyesi gerekiyor?
    answer: table 11
    distractors:
      - table 3
      - table 8
      - table 15
    tr: Bebekli çift 15'ten 11 numaralı masaya alınmış.
    en: The couple with the baby has moved to table 11.
  - id: q38
    skill: reading
    passage: "Menu changes: there is no broccoli tonight. The salmon will have the same side dish as the chicken. The lamb still comes with green beans, the steak with mashed potatoes and the chicken with rice."
    prompt: What does the salmon come with tonight?
    instruction:
      tr: Somon bu akşam neyle servis ediliyor?
    answer: rice
    distractors:
      - broccoli
      - mashed potatoes
      - green beans
    tr: Somonun garnitürü tavuğunkiyle aynı, yani pilav.
    en: The salmon has the same side as the chicken, which is rice.
  - id: q39
    skill: reading
    passage: "The guest in seat 2 is allergic to gluten and tree nuts. Chef's allergen list: apple pie (wheat), cheesecake (milk, hazelnuts), chocolate cake (eggs, milk), lemon tart (eggs, almonds)."
    prompt: Which dessert can this guest have?
    instruction:
      tr: Bu misafir hangi tatlıyı yiyebilir?
    answer: the chocolate cake
    distractors:
      - the apple pie
      - the cheesecake
      - the lemon tart
    tr: Buğdayda glüten var; fındık ve badem sert kabukludur. Geriye çikolatalı pasta kalıyor.
    en: Wheat has gluten, and hazelnuts and almonds are tree nuts.
  - id: q40
    skill: reading
    passage: "Comment card: \"We waited ten minutes, which was fine, and my steak was just as I like it. It's a pity that the kitchen door kept hitting my chair all evening. Fair prices.\""
    prompt: What was the guest unhappy about?
    instruction:
      tr: Misafir neyi beğenmemiş?
    answer: the table
    distractors:
      - the wait
      - the steak
      - the bill
    tr: Mutfak kapısı sandalyesine çarpıyormuş; sorun masanın yeri.
    en: The kitchen door hit the guest's chair, so the table was the problem.
  - id: q41
    skill: reading
    passage: "Weekend plan: Ana is on the terrace on both days. Marco usually does the buffet, but he is off until Sunday. Selin can't replace him because she has room service, so Joel will."
    prompt: Who works at the buffet on Saturday?
    instruction:
      tr: Cumartesi günü büfede kim çalışıyor?
    answer: Joel
    distractors:
      - Ana
      - Marco
      - Selin
    tr: Marco izinli, Selin oda servisinde; büfeye Joel geçiyor.
    en: Marco is off on Saturday, and Joel will replace him.
  - id: q42
    skill: reading
    passage: The dinner package covers any number of appetizers, one main course, and either dessert or cheese. Water and hot drinks are also included. Everything else goes on the guest's bill.
    prompt: What does a guest with the dinner package pay extra for?
    instruction:
      tr: Akşam yemeği paketi olan misafir ne için ek ücret öder?
    answer: house wine
    distractors:
      - coffee
      - the cheese plate
      - a second appetizer
    tr: İçeceklerden yalnızca su ve sıcak içecekler dâhil; şarap ücretli.
    en: The only drinks in the package are water and hot drinks.
  - id: q43
    skill: reading
    passage: "To all waiters: as before, pour the water first, give out the menus and then bring the bread. From today, brush the tablecloth after every course, not only before dessert."
    prompt: What has changed in the order of service?
    instruction:
      tr: Servis sırasında ne değişti?
    answer: when the crumbs are cleared
    distractors:
      - when the bread is served
      - when the water is poured
      - when the menus are given
    tr: '"From today" yeniliği gösterir: kırıntılar her yemekten sonra alınacak.'
    en: '"From today" marks the change. Brushing the tablecloth clears the crumbs.'
  - id: q44
    skill: reading
    passage: "Accident report: At 12:40 I mopped up some juice near the ice machine. Ten minutes later a child dropped a bowl of soup by the buffet. Mr. Hall was going to get some butter when he stepped in it and fell."
    prompt: What was on the floor when the guest slipped?
    instruction:
      tr: Misafir kaydığında yerde ne vardı?
    answer: soup
    distractors:
      - ice
      - butter
      - juice
    tr: Meyve suyu silinmişti; misafir dökülen çorbaya bastı.
    en: The juice was already gone. "It" is the soup.
  - id: q45
    skill: reading
    passage: Breakfast normally starts at 7:00. Tomorrow the Lake Tour group leaves at 7:30. They asked to eat at 6:00, but the chef can only open half an hour earlier than usual.
    prompt: When can the group have breakfast tomorrow?
    instruction:
      tr: Grup yarın saat kaçta kahvaltı edebilir?
    answer: at 6:30
    distractors:
      - at 6:00
      - at 7:00
      - at 7:30
    tr: Her zamanki 7.00'den yarım saat öncesi 6.30'dur.
    en: Half an hour before the usual 7:00 is 6:30.
  - id: q46
    skill: grammar
    prompt: That tray is too heavy. ___ carry it with one hand.
    answer: Don't
    distractors:
      - Not
      - "No"
      - Doesn't
    tr: Olumsuz emir don't ile kurulur.
    en: A negative instruction starts with "don't".
  - id: q47
    skill: grammar
    prompt: ___ any clean saucers at my station.
    answer: There aren't
    distractors:
      - There isn't
      - They aren't
      - It hasn't
    tr: Çoğul isimle "yok" there aren't olur.
    en: Use "there aren't" with a plural noun.
  - id: q48
    skill: grammar
    prompt: ___ your friends joining you for dinner, sir?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: Are
    distractors:
      - Is
      - Do
      - Does
    tr: "Özne çoğul, fiil -ing'li: are."
    en: A plural subject with an -ing verb needs "are".
  - id: q49
    skill: grammar
    prompt: Your guests are waiting ___ the entrance.
    answer: at
    distractors:
      - "on"
      - to
      - of
    tr: Bir noktada bulunmak at ile söylenir.
    en: Use "at" for a point such as an entrance.
  - id: q50
    skill: grammar
    prompt: Would you like ___ olive oil for your salad?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: some
    distractors:
      - an
      - a few
      - many
    tr: Olive oil sayılamaz; some kullanılır.
    en: '"Olive oil" is uncountable, so use "some".'
  - id: q51
    skill: grammar
    prompt: Every main course ___ with a green salad.
    answer: comes
    distractors:
      - come
      - coming
      - is come
    tr: Every ile özne tekildir; fiil -s alır.
    en: '"Every" makes the subject singular.'
  - id: q52
    skill: grammar
    prompt: ___ of these two dressings do you prefer?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: Which
    distractors:
      - What
      - Who
      - How
    tr: Sınırlı seçenekler için which of kullanılır.
    en: Use "which of" for a choice between known things.
  - id: q53
    skill: grammar
    prompt: Our rolls ___ here every morning.
    answer: are baked
    distractors:
      - are bake
      - is baked
      - is baking
    tr: "Çoğul özneyle edilgen: are + üçüncü hâl."
    en: The plural passive is "are" and the past participle.
  - id: q54
    skill: grammar
    prompt: How ___ your burger cooked, ma'am?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: would you like
    distractors:
      - you would like
      - would you liking
      - would like you
    tr: Soruda would özneden önce gelir, fiil yalın kalır.
    en: In the question, "would" comes before "you".
  - id: q55
    skill: grammar
    prompt: The chef says that this sauce ___ contain any milk.
    answer: doesn't
    distractors:
      - don't
      - isn't
      - hasn't
    tr: Tekil özne ve contain fiiliyle olumsuz doesn't olur.
    en: A singular subject with "contain" takes "doesn't".
  - id: q56
    skill: grammar
    prompt: My wife is vegan, so she can't ___ honey.
    answer: eat
    distractors:
      - eats
      - to eat
      - eating
    tr: Can't'ten sonra fiil yalın gelir.
    en: Use the base verb after "can't".
  - id: q57
    skill: grammar
    prompt: How ___ milk would you like in your coffee?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: much
    distractors:
      - many
      - long
      - few
    tr: "Milk sayılamaz: how much."
    en: '"Milk" is uncountable, so ask "how much".'
  - id: q58
    skill: grammar
    prompt: Look, that boy ___ the cookies with his fingers!
    answer: is taking
    distractors:
      - is take
      - taking
      - are taking
    tr: Şu anda olan eylem is + -ing ile anlatılır.
    en: Use "is" and -ing for an action happening now.
  - id: q59
    skill: grammar
    prompt: I'll bring the dessert menu when everyone ___.
    answer: has finished
    distractors:
      - will finish
      - finishing
      - have finish
    tr: When'den sonra will gelmez; everyone tekildir.
    en: "\"Will\" doesn't follow \"when\" here, and \"everyone\" is singular."
  - id: q60
    skill: grammar
    prompt: This white wine is much ___ than that one.
    answer: sweeter
    distractors:
      - sweet
      - sweetest
      - more sweeter
    tr: Kısa sıfat than'den önce -er alır.
    en: A short adjective takes -er before "than".
  - id: q61
    skill: grammar
    prompt: You need another chair? I ___ one for you now.
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: will get
    distractors:
      - will to get
      - will getting
      - am get
    tr: O anda verilen karar will + yalın fiil ile söylenir.
    en: Use "will" and the base verb for a quick promise.
  - id: q62
    skill: grammar
    prompt: Why ___ the guest send back the lamb last night?
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: did
    distractors:
      - was
      - does
      - has
    tr: Geçmiş zaman sorusu did + yalın fiil ile kurulur.
    en: A past simple question uses "did".
  - id: q63
    skill: grammar
    prompt: We ___ the tables when the lights went out.
    answer: were setting
    distractors:
      - are setting
      - have set
      - was setting
    tr: Geçmişte süren eylem we ile were + -ing olur.
    en: An action in progress in the past takes "were" and -ing after "we".
  - id: q64
    skill: grammar
    prompt: Table nine has already ___ their desserts.
    answer: chosen
    distractors:
      - chose
      - choose
      - choosing
    tr: "Has'ten sonra fiilin üçüncü hâli gelir: chosen."
    en: Use the past participle after "has".
  - id: q65
    skill: grammar
    prompt: These drinks ___ to the wrong room yesterday.
    answer: were charged
    distractors:
      - was charged
      - are charging
      - have charged
    tr: Geçmişte edilgen, çoğul özneyle were + üçüncü hâldir.
    en: The plural past passive is "were" and the participle.
  - id: q66
    skill: grammar
    prompt: He's still choking, so keep ___ him back blows.
    answer: giving
    distractors:
      - to give
      - give
      - given
    tr: Keep'ten sonra fiil -ing alır.
    en: '"Keep" is followed by an -ing verb.'
  - id: q67
    skill: vocabulary
    prompt: The cup goes on a small plate called a ___.
    answer: saucer
    distractors:
      - pitcher
      - tray
      - bowl
    tr: "Fincan tabağı: saucer."
    en: A saucer goes under a cup.
  - id: q68
    skill: vocabulary
    prompt: I'm sorry, there are no tables ___ until nine.
    answer: available
    distractors:
      - comfortable
      - possible
      - probable
    tr: Boş, müsait masa için available denir.
    en: An available table is free.
  - id: q69
    skill: vocabulary
    prompt: A small dish before the main course is ___.
    answer: an appetizer
    distractors:
      - a dessert
      - an ingredient
      - a dressing
    tr: "Başlangıç yemeği: appetizer."
    en: An appetizer starts the meal.
  - id: q70
    skill: vocabulary
    prompt: We don't want a bottle. Just ___ water in a pitcher, please.
    answer: tap
    distractors:
      - tip
      - top
      - tape
    tr: "Musluk suyu: tap water."
    en: Tap water comes from the faucet.
  - id: q71
    skill: vocabulary
    prompt: The vegetables are ___ over boiling water, with no oil.
    answer: steamed
    distractors:
      - fried
      - roasted
      - grilled
    tr: "Buharda pişmiş: steamed."
    en: Food cooked over boiling water is steamed.
  - id: q72
    skill: vocabulary
    prompt: She likes her steak red in the middle, so write "___".
    answer: rare
    distractors:
      - well-done
      - dry
      - still
    tr: "Az pişmiş: rare."
    en: A rare steak is red inside.
  - id: q73
    skill: vocabulary
    prompt: Wheat bread and pasta contain ___.
    answer: gluten
    distractors:
      - pork
      - shrimp
      - decaf
    tr: Buğdaydaki protein glütendir.
    en: Gluten is a protein in wheat.
  - id: q74
    skill: vocabulary
    prompt: He eats no meat, fish, eggs, milk or honey. He is ___.
    answer: vegan
    distractors:
      - halal
      - dairy
      - decaf
    tr: Hiçbir hayvansal ürün yemeyen kişi vegandır.
    en: A vegan eats nothing from animals.
  - id: q75
    skill: vocabulary
    prompt: Beat the eggs and stir them in the pan to make ___ eggs.
    answer: scrambled
    distractors:
      - boiled
      - mashed
      - sparkling
    tr: "Çırpılıp tavada karıştırılan yumurta: scrambled eggs."
    en: Scrambled eggs are stirred while they cook.
  - id: q76
    skill: vocabulary
    prompt: Please pick up the rolls with the ___, not with your hands.
    answer: tongs
    distractors:
      - ladle
      - corkscrew
      - crumbs
    tr: "Maşa: tongs."
    en: Tongs are for picking up food.
  - id: q77
    skill: vocabulary
    prompt: On the buffet, the rice stays hot in a ___.
    answer: chafing dish
    distractors:
      - side dish
      - bread basket
      - pepper mill
    tr: "Büfede yemeği sıcak tutan reşo: chafing dish."
    en: A chafing dish keeps buffet food hot.
  - id: q78
    skill: vocabulary
    prompt: This red wine ___ very well with lamb.
    answer: goes
    distractors:
      - makes
      - takes
      - gets
    tr: "Bir yemeğe yakışmak: go well with."
    en: The phrase is "go well with".
  - id: q79
    skill: vocabulary
    prompt: We're in a ___. Our show starts in twenty minutes.
    answer: hurry
    distractors:
      - delay
      - speed
      - quick
    tr: "Acelesi olmak: be in a hurry."
    en: People with little time are "in a hurry".
  - id: q80
    skill: vocabulary
    prompt: The fish was in the oven too long. It's dry and ___.
    answer: overcooked
    distractors:
      - undercooked
      - sold out
      - refilled
    tr: "Fazla pişmiş: overcooked."
    en: Food that cooked too long is overcooked.
  - id: q81
    skill: vocabulary
    prompt: The red wine left a ___ on the tablecloth.
    answer: stain
    distractors:
      - slip
      - crumb
      - roll
    tr: "Leke: stain."
    en: A stain is a mark that is hard to wash out.
  - id: q82
    skill: vocabulary
    prompt: They got married ten years ago today. It's their ___.
    answer: anniversary
    distractors:
      - birthday
      - reservation
      - special
    tr: "Evlilik yıl dönümü: anniversary."
    en: An anniversary is the same date in a later year.
  - id: q83
    skill: vocabulary
    prompt: The guests were happy and left a ten-euro ___ for the waiter.
    answer: tip
    distractors:
      - receipt
      - charge
      - order
    tr: "Bahşiş: tip."
    en: A tip is extra money for good service.
  - id: q84
    skill: vocabulary
    prompt: After the shrimp, her lips were ___ and she had a rash.
    answer: swollen
    distractors:
      - spilled
      - polished
      - poured
    tr: "Şişmiş: swollen."
    en: Swollen lips are a sign of an allergic reaction.
  - id: q85
    skill: vocabulary
    prompt: A piece of meat is stuck in his throat. He is ___!
    answer: choking
    distractors:
      - checking
      - clearing
      - slipping
    tr: "Boğazına bir şey kaçıp nefessiz kalmak: choke."
    en: A person with a blocked throat is choking.
  - id: q86
    skill: vocabulary
    prompt: I ___ for the mistake, ma'am.
    answer: apologize
    distractors:
      - complain
      - recommend
      - excuse
    tr: "Bir şey için özür dilemek: apologize for."
    en: You "apologize for" a mistake.
  - id: q87
    skill: vocabulary
    prompt: Let the host taste the wine, and then ___ it for the others.
    answer: pour
    distractors:
      - spill
      - polish
      - mop
    tr: Kadehe doldurmak pour, kazara dökmek spill'dir.
    en: You pour wine on purpose. Spilling is an accident.
  - id: q88
    skill: vocabulary
    prompt: The meat of a young sheep is called ___.
    answer: lamb
    distractors:
      - bacon
      - lobster
      - pork
    tr: "Kuzu eti: lamb."
    en: Lamb comes from a young sheep.
  - id: q89
    skill: vocabulary
    prompt: Before the guests arrive, ___ the table with plates and cutlery.
    answer: set
    distractors:
      - sit
      - put
      - clear
    tr: "Masayı kurmak: set the table."
    en: The phrase is "set the table".
  - id: q90
    skill: vocabulary
    prompt: This soup is cold? I'll ___ it with a hot one.
    instruction:
      tr: Boşluğa uygun olanı seçin.
    answer: replace
    distractors:
      - repeat
      - reserve
      - recommend
    tr: "Yenisiyle değiştirmek: replace."
    en: To replace something is to bring another in its place.
