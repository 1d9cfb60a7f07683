{{define "title"}}Otel ve gemi çalışanları için İngilizce ve Almanca{{end}}
{{define "content"}}
	<section class="hero">
		<h1>Gemideki veya oteldeki işiniz için İngilizce ve Almanca</h1>
		<p>Gangway, Türkçe ya da İngilizce açıklamalarla sizi acente mülakatına ve ilk vardiyanıza hazırlayan bir telefon uygulamasıdır. İlk dersler ücretsizdir.</p>
	</section>
	<h2>{{.Texts.Title}}</h2>
	{{template "codeForm" .}}
	<h2>Uygulamada neler var?</h2>
	<div class="features">
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M3 18h18M5 15a7 7 0 0 1 14 0zM12 8V6m-2 0h4"/></svg>
			<h3>İşinizin dili</h3>
			<p>Restoran, bar, mutfak, resepsiyon ve kat hizmetleri; gemide yaşam ve A1’den C2’ye genel kurslar.</p>
		</section>
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M4 5h16v11h-9l-4 4v-4H4zM8 9h8m-8 3h5"/></svg>
			<h3>Mülakata hazırlık</h3>
			<p>Diyalogları sesli okuyun, soruları prova edin ve süreli deneme sınavlarına girin.</p>
		</section>
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 3v11m-4-4 4 4 4-4M3 19q2.25-2 4.5 0t4.5 0 4.5 0 4.5 0"/></svg>
			<h3>Denizde de çalışır</h3>
			<p>Dersleri yola çıkmadan indirin. İlerlemeniz, internete bağlandığınızda gönderilir.</p>
		</section>
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="9" r="6"/><path d="m8.5 14-1.5 7 5-2.5 5 2.5-1.5-7"/></svg>
			<h3>Doğrulanabilir sertifika</h3>
			<p>Sınavı geçin, her işverenin buradan sorgulayabileceği kodu paylaşın. Bunlar resmî CEFR sertifikası değildir.</p>
		</section>
	</div>
{{end}}
