// Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils, Types;

// Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
// Liczymy je od 0, a znaki napisu w Pascalu mają numery od 1.
function BuildReadingOrder(TextLength, RowCount: Integer): TIntegerDynArray;
var
  Period, Count, Row, Index, Step: Integer;
begin
  Result := nil;
  SetLength(Result, TextLength);
  Period := Max(1, 2 * (RowCount - 1));
  Count := 0;
  for Row := 0 to Min(RowCount, TextLength) - 1 do
  begin
    Index := Row;
    Step := Period - 2 * Row;
    while Index < TextLength do
    begin
      // W skrajnych wierszach co drugi skok ma długość zero.
      if Step > 0 then
      begin
        Result[Count] := Index;
        Inc(Count);
      end;
      Inc(Index, Step);
      Step := Period - Step;
    end;
  end;
end;

function EncryptRailFence(const Plaintext: string; RowCount: Integer): string;
var
  Order: TIntegerDynArray;
  J: Integer;
begin
  Order := BuildReadingOrder(Length(Plaintext), RowCount);
  Result := StringOfChar(' ', Length(Plaintext));
  for J := 0 to High(Order) do
    Result[J + 1] := Plaintext[Order[J] + 1];
end;

function DecryptRailFence(const Ciphertext: string; RowCount: Integer): string;
var
  Order: TIntegerDynArray;
  J: Integer;
begin
  Order := BuildReadingOrder(Length(Ciphertext), RowCount);
  Result := StringOfChar(' ', Length(Ciphertext));
  for J := 0 to High(Order) do
    Result[Order[J] + 1] := Ciphertext[J + 1];
end;

var
  QueryCount, RowCount, I: Integer;
  Command: Char;
  Line: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Command, RowCount, Line);
    if Command = 'E' then
      WriteLn(EncryptRailFence(Trim(Line), RowCount))
    else
      WriteLn(DecryptRailFence(Trim(Line), RowCount));
  end;
end.
