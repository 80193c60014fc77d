// Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
program Main;

{$mode objfpc}{$H+}

uses
  Math, Types;

const
  AlphabetSize = 26;

// Zwraca tablicę wypełnioną zerami.
function CreateArray(Count: Integer): TIntegerDynArray;
begin
  Result := nil;
  SetLength(Result, Count);
end;

// Stabilne sortowanie przez zliczanie.
function SortByRank(const Order, Rank: TIntegerDynArray): TIntegerDynArray;
var
  Counts: TIntegerDynArray;
  R, J: Integer;
begin
  Counts := CreateArray(Max(Length(Order), AlphabetSize) + 1);
  for R in Rank do
    Inc(Counts[R]);
  for R := 1 to High(Counts) do
    Inc(Counts[R], Counts[R - 1]);
  Result := CreateArray(Length(Order));
  for J := High(Order) downto 0 do
  begin
    R := Rank[Order[J]];
    Dec(Counts[R]);
    Result[Counts[R]] := Order[J];
  end;
end;

// Z rang fragmentów długości K tworzy rangi fragmentów długości 2K.
function CombineRanks(const SA, Rank: TIntegerDynArray;
  K: Integer): TIntegerDynArray;
var
  I, Second, PreviousFirst, PreviousSecond, KeyCount: Integer;
begin
  Result := CreateArray(Length(SA));
  PreviousFirst := 0;
  PreviousSecond := 0;
  KeyCount := 0;
  for I in SA do
  begin
    Second := 0;
    if I + K < Length(SA) then
      Second := Rank[I + K];
    if (Rank[I] <> PreviousFirst) or (Second <> PreviousSecond) then
      Inc(KeyCount);
    Result[I] := KeyCount;
    PreviousFirst := Rank[I];
    PreviousSecond := Second;
  end;
end;

// Pozycje liczymy od zera, więc sufiks I zaczyna się od znaku T[I + 1].
function BuildSuffixArray(const T: string): TIntegerDynArray;
var
  Rank, Order: TIntegerDynArray;
  N, K, I, Size: Integer;
begin
  N := Length(T);
  Rank := CreateArray(N);
  Order := CreateArray(N);
  for I := 0 to N - 1 do
  begin
    Rank[I] := Ord(T[I + 1]) - Ord('a') + 1;
    Order[I] := I;
  end;
  Result := SortByRank(Order, Rank);
  K := 1;
  while K < N do
  begin
    // Kolejność według drugich połówek; puste połówki idą pierwsze.
    for I := 0 to K - 1 do
      Order[I] := N - K + I;
    Size := K;
    for I in Result do
      if I >= K then
      begin
        Order[Size] := I - K;
        Inc(Size);
      end;
    Result := SortByRank(Order, Rank);
    Rank := CombineRanks(Result, Rank, K);
    if Rank[Result[N - 1]] = N then
      Break;
    K := 2 * K;
  end;
end;

function BuildLcpArray(const T: string;
  const SA: TIntegerDynArray): TIntegerDynArray;
var
  Row: TIntegerDynArray;
  N, I, P, H: Integer;
begin
  N := Length(T);
  Row := CreateArray(N);
  for I := 0 to N - 1 do
    Row[SA[I]] := I;
  Result := CreateArray(N);
  H := 0;
  for I := 0 to N - 1 do
    if Row[I] > 0 then
    begin
      P := SA[Row[I] - 1];
      while (Max(I, P) + H < N) and (T[I + H + 1] = T[P + H + 1]) do
        Inc(H);
      Result[Row[I]] := H;
      // Następny sufiks traci najwyżej jedną wspólną literę.
      H := Max(H - 1, 0);
    end;
end;

procedure PrintArray(const Values: TIntegerDynArray);
var
  I: Integer;
begin
  for I := 0 to High(Values) do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end;

var
  Line: string;
  SA: TIntegerDynArray;
begin
  ReadLn(Line);
  SA := BuildSuffixArray(Line);
  PrintArray(SA);
  PrintArray(BuildLcpArray(Line, SA));
end.
