// Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
// Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
// Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
program Main;

{$mode objfpc}{$H+}

const
  LetterCount = 26;

type
  THistogram = array[0..LetterCount - 1] of Int64;

const
  // Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
  PolishFrequencies: THistogram = (
    104, 18, 44, 33, 92, 2, 15, 10, 88, 22, 35, 49, 32,
    53, 78, 31, 0, 39, 51, 35, 24, 0, 40, 0, 38, 69
  );

function CountLetters(const S: string): THistogram;
var
  Symbol: Char;
begin
  Result := Default(THistogram);
  for Symbol in S do
    if Symbol in ['A'..'Z'] then
      Inc(Result[Ord(Symbol) - Ord('A')]);
end;

function ScoreKey(const Counts: THistogram; Key: Integer): Int64;
var
  X: Integer;
begin
  Result := 0;
  // Litera X tekstu jawnego występuje w szyfrogramie jako X + Key.
  for X := 0 to LetterCount - 1 do
    Inc(Result, PolishFrequencies[X] * Counts[(X + Key) mod LetterCount]);
end;

function FindKeyByFrequency(const Ciphertext: string): Integer;
var
  Counts: THistogram;
  Key: Integer;
  Score, BestScore: Int64;
begin
  Counts := CountLetters(Ciphertext);
  Result := 0;
  BestScore := 0;
  for Key := 0 to LetterCount - 1 do
  begin
    Score := ScoreKey(Counts, Key);
    // Ostra nierówność zostawia przy remisie najmniejszy klucz.
    if Score > BestScore then
    begin
      Result := Key;
      BestScore := Score;
    end;
  end;
end;

function DecryptCaesar(const Ciphertext: string; Key: Integer): string;
var
  I, Index: Integer;
begin
  Result := Ciphertext;
  for I := 1 to Length(Result) do
    if Result[I] in ['A'..'Z'] then
    begin
      Index := Ord(Result[I]) - Ord('A') - Key + LetterCount;
      Result[I] := Chr(Ord('A') + Index mod LetterCount);
    end;
end;

var
  QueryCount, Key, I: Integer;
  Ciphertext: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Ciphertext);
    Ciphertext := UpCase(Ciphertext);
    Key := FindKeyByFrequency(Ciphertext);
    WriteLn(Key);
    WriteLn(DecryptCaesar(Ciphertext, Key));
  end;
end.
