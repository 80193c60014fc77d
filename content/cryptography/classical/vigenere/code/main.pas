// Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
// Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
// Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  AlphabetSize = 26;
  Encrypt = 1;
  Decrypt = -1;

function ShiftLetter(Letter: Char; Shift: Integer): Char;
var
  X: Integer;
begin
  X := Ord(UpCase(Letter)) - Ord('A');
  // Dodanie 26 chroni przed ujemną resztą przy odszyfrowaniu.
  Result := Chr(Ord('A') + (X + Shift + AlphabetSize) mod AlphabetSize);
  if Letter in ['a'..'z'] then
    Result := LowerCase(Result);
end;

// Dodaje klucz do tekstu (Encrypt) albo go odejmuje (Decrypt).
function ApplyVigenere(const S, Key: string; Direction: Integer): string;
var
  LetterCount, Shift, I: Integer;
  KeyLetter: Char;
begin
  Result := S;
  // Tylko litery zużywają klucz, więc liczymy je osobno.
  LetterCount := 0;
  for I := 1 to Length(S) do
    if S[I] in ['A'..'Z', 'a'..'z'] then
    begin
      KeyLetter := UpCase(Key[LetterCount mod Length(Key) + 1]);
      Shift := Ord(KeyLetter) - Ord('A');
      Result[I] := ShiftLetter(S[I], Direction * Shift);
      Inc(LetterCount);
    end;
end;

var
  Key, Line: string;
  QueryCount, I: Integer;
begin
  ReadLn(Key);
  Key := Trim(Key);
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    if Line[1] = 'E' then
      WriteLn(ApplyVigenere(Copy(Line, 3), Key, Encrypt))
    else
      WriteLn(ApplyVigenere(Copy(Line, 3), Key, Decrypt));
  end;
end.
