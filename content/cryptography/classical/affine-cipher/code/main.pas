// Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
// Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
// Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
program Main;

{$mode objfpc}{$H+}

const
  AlphabetSize = 26;

type
  TKey = record
    A, B: Integer;
  end;

function MapLetter(Letter, First: Char; const Key: TKey): Char;
var
  X: Integer;
begin
  X := Ord(Letter) - Ord(First);
  Result := Chr(Ord(First) + (Key.A * X + Key.B) mod AlphabetSize);
end;

function ApplyAffine(const S: string; const Key: TKey): string;
var
  I: Integer;
begin
  Result := S;
  for I := 1 to Length(S) do
    case S[I] of
      'A'..'Z': Result[I] := MapLetter(S[I], 'A', Key);
      'a'..'z': Result[I] := MapLetter(S[I], 'a', Key);
    end;
end;

// Wyznacza klucz odszyfrowujący. Zwraca False, gdy A nie ma odwrotności.
function InvertKey(const Key: TKey; out Inverse: TKey): Boolean;
var
  C: Integer;
begin
  for C := 1 to AlphabetSize - 1 do
    if (Key.A * C) mod AlphabetSize = 1 then
    begin
      Inverse.A := C;
      // 26 - B zastępuje -B, żeby reszta nie wyszła ujemna.
      Inverse.B := (C * (AlphabetSize - Key.B)) mod AlphabetSize;
      Exit(True);
    end;
  Result := False;
end;

var
  Key, Inverse: TKey;
  QueryCount, I: Integer;
  Line: string;
begin
  ReadLn(Key.A, Key.B);
  if not InvertKey(Key, Inverse) then
  begin
    WriteLn('BRAK');
    Exit;
  end;
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    if Line[1] = 'E' then
      WriteLn(ApplyAffine(Copy(Line, 3), Key))
    else
      WriteLn(ApplyAffine(Copy(Line, 3), Inverse));
  end;
end.
