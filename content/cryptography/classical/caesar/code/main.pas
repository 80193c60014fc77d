// Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
// Wejście: klucz k, a w drugim wierszu tekst.
// Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
program Main;

{$mode objfpc}{$H+}

const
  AlphabetSize = 26;

function ShiftLetter(Letter, First: Char; Shift: Integer): Char;
var
  X: Integer;
begin
  X := Ord(Letter) - Ord(First);
  Result := Chr(Ord(First) + (X + Shift) mod AlphabetSize);
end;

function EncryptCaesar(const S: string; Key: Integer): string;
var
  Shift, I: Integer;
begin
  // Dla ujemnego klucza sam operator mod może dać ujemną resztę.
  Shift := (Key mod AlphabetSize + AlphabetSize) mod AlphabetSize;
  Result := S;
  for I := 1 to Length(S) do
    case S[I] of
      'A'..'Z': Result[I] := ShiftLetter(S[I], 'A', Shift);
      'a'..'z': Result[I] := ShiftLetter(S[I], 'a', Shift);
    end;
end;

function DecryptCaesar(const S: string; Key: Integer): string;
begin
  Result := EncryptCaesar(S, -Key);
end;

var
  Key: Integer;
  Line, Ciphertext: string;
begin
  ReadLn(Key);
  ReadLn(Line);
  Ciphertext := EncryptCaesar(Line, Key);
  WriteLn(Ciphertext);
  WriteLn(DecryptCaesar(Ciphertext, Key));
end.
