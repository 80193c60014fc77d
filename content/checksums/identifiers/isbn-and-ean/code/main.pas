// ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

// Korzysta tylko z dwunastu pierwszych cyfr.
function ComputeEanCheckDigit(const Digits: string): Integer;
var
  Sum, I: Integer;
begin
  Sum := 0;
  for I := 1 to 6 do
    Inc(Sum, StrToInt(Digits[2 * I - 1]) + 3 * StrToInt(Digits[2 * I]));
  Result := (10 - Sum mod 10) mod 10;
end;

function IsValidEan13(const Ean: string): Boolean;
var
  Symbol: Char;
begin
  if Length(Ean) <> 13 then
    Exit(False);
  for Symbol in Ean do
    if not (Symbol in ['0'..'9']) then
      Exit(False);
  Result := ComputeEanCheckDigit(Ean) = StrToInt(Ean[13]);
end;

function IsValidIsbn10(const Isbn: string): Boolean;
var
  Sum, I: Integer;
begin
  if Length(Isbn) <> 10 then
    Exit(False);
  Sum := 0;
  // Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
  for I := 1 to 10 do
    if Isbn[I] in ['0'..'9'] then
      Inc(Sum, (11 - I) * StrToInt(Isbn[I]))
    else if (I = 10) and (Isbn[I] in ['X', 'x']) then
      Inc(Sum, 10)
    else
      Exit(False);
  Result := Sum mod 11 = 0;
end;

function ConvertToIsbn13(const Isbn: string): string;
var
  Digits: string;
begin
  // Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
  Digits := '978' + Copy(Isbn, 1, 9);
  Result := Digits + IntToStr(ComputeEanCheckDigit(Digits));
end;

var
  QueryCount, I: Integer;
  Line, Number: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    Number := Line.Replace(' ', '').Replace('-', '');
    if IsValidIsbn10(Number) then
      WriteLn(ConvertToIsbn13(Number))
    else if IsValidEan13(Number) then
      WriteLn(Number)
    else
      WriteLn('NIE');
  end;
end.
