// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  AlphabetSize = 256;

type
  TIntegers = array of Integer;

// Pozycje i wiersze liczymy od zera, a znaki napisu od jedynki.
function GetCharCodes(const Text: string): TIntegers;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Text));
  for I := 0 to High(Result) do
    Result[I] := Ord(Text[I + 1]);
end;

function CreateIndexes(N: Integer): TIntegers;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, N);
  for I := 0 to N - 1 do
    Result[I] := I;
end;

// Stabilne sortowanie przez zliczanie. Biblioteczne TArrayHelper.Sort
// nie jest stabilne, a na tekstach okresowych bywa kwadratowe.
function SortByKey(const Indexes, Keys: TIntegers): TIntegers;
var
  Starts: TIntegers = nil;
  Key, I: Integer;
begin
  // Kluczem jest kod znaku albo ranga, mniejsza od liczby kluczy.
  SetLength(Starts, Max(AlphabetSize, Length(Keys)) + 1);
  for Key in Keys do
    Inc(Starts[Key + 1]);
  for Key := 1 to High(Starts) do
    Inc(Starts[Key], Starts[Key - 1]);
  Result := nil;
  SetLength(Result, Length(Indexes));
  for I in Indexes do
  begin
    Result[Starts[Keys[I]]] := I;
    Inc(Starts[Keys[I]]);
  end;
end;

// Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
function SortRotations(const Text: string): TIntegers;
var
  Order, Rank, Left, Right: TIntegers;
  N, H, J, NewRank: Integer;
begin
  N := Length(Text);
  Order := CreateIndexes(N);
  Rank := GetCharCodes(Text);
  H := 1;
  while H < N do
  begin
    // Fragment długości 2H opisują rangi jego lewej i prawej połówki.
    Left := Copy(Rank);
    Right := Concat(Copy(Rank, H, N - H), Copy(Rank, 0, H));
    Order := SortByKey(SortByKey(Order, Right), Left);
    NewRank := 0;
    for J := 0 to N - 1 do
    begin
      if (J > 0) and ((Left[Order[J]] <> Left[Order[J - 1]]) or
        (Right[Order[J]] <> Right[Order[J - 1]])) then
        Inc(NewRank);
      Rank[Order[J]] := NewRank;
    end;
    H := 2 * H;
  end;
  Result := Order;
end;

// Zwraca ostatnią kolumnę.
function EncodeBwt(const Text: string; out PrimaryIndex: Integer): string;
var
  Order: TIntegers;
  N, J: Integer;
begin
  N := Length(Text);
  Order := SortRotations(Text);
  Result := StringOfChar(' ', N);
  PrimaryIndex := 0;
  for J := 0 to N - 1 do
  begin
    Result[J + 1] := Text[(Order[J] + N - 1) mod N + 1];
    if Order[J] = 0 then
      PrimaryIndex := J;
  end;
end;

function DecodeBwt(const LastColumn: string; PrimaryIndex: Integer): string;
var
  NextRows: TIntegers;
  N, Row, I: Integer;
begin
  N := Length(LastColumn);
  // Sortowanie stabilne: równe znaki zachowują kolejność wierszy.
  NextRows := SortByKey(CreateIndexes(N), GetCharCodes(LastColumn));
  Result := StringOfChar(' ', N);
  Row := PrimaryIndex;
  for I := 1 to N do
  begin
    Row := NextRows[Row];
    Result[I] := LastColumn[Row + 1];
  end;
end;

var
  Text, LastColumn: string;
  PrimaryIndex: Integer;
begin
  ReadLn(Text);
  LastColumn := EncodeBwt(Text, PrimaryIndex);
  WriteLn(LastColumn);
  WriteLn(PrimaryIndex);
  WriteLn(DecodeBwt(LastColumn, PrimaryIndex));
end.
