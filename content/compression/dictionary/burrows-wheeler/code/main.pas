// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
program Main;

{$mode objfpc}{$H+}

uses
  Math, Generics.Collections, Generics.Defaults;

type
  TRotation = record
    Key: Int64;
    Start: Integer;
  end;
  TRotations = array of TRotation;
  TRotationComparer = specialize TComparer<TRotation>;
  TRotationSorter = specialize TArrayHelper<TRotation>;

function CompareRotations(constref A, B: TRotation): Integer;
begin
  Result := CompareValue(A.Key, B.Key);
  if Result = 0 then
    Result := A.Start - B.Start;
end;

// Pozycje i wiersze liczymy od zera, a znaki napisu od jedynki.
function SortRotations(const Text: string): TRotations;
var
  Rank: array of Int64 = nil;
  N, H, I, NewRank: Integer;
begin
  N := Length(Text);
  Result := nil;
  SetLength(Result, N);
  SetLength(Rank, N);
  for I := 0 to N - 1 do
    Rank[I] := Ord(Text[I + 1]);
  H := 1;
  while H < N do
  begin
    // Klucz fragmentu długości 2H to rangi obu połówek, po 32 bity.
    for I := 0 to N - 1 do
    begin
      Result[I].Key := (Rank[I] shl 32) or Rank[(I + H) mod N];
      Result[I].Start := I;
    end;
    TRotationSorter.Sort(Result,
      TRotationComparer.Construct(@CompareRotations));
    NewRank := 0;
    for I := 0 to N - 1 do
    begin
      if (I > 0) and (Result[I].Key <> Result[I - 1].Key) then
        Inc(NewRank);
      Rank[Result[I].Start] := NewRank;
    end;
    H := 2 * H;
  end;
end;

// Zwraca ostatnią kolumnę.
function EncodeBwt(const Text: string; out PrimaryIndex: Integer): string;
var
  Rows: TRotations;
  N, J: Integer;
begin
  N := Length(Text);
  Rows := SortRotations(Text);
  Result := StringOfChar(' ', N);
  PrimaryIndex := 0;
  for J := 0 to N - 1 do
  begin
    Result[J + 1] := Text[(Rows[J].Start + N - 1) mod N + 1];
    if Rows[J].Start = 0 then
      PrimaryIndex := J;
  end;
end;

function DecodeBwt(const LastColumn: string; PrimaryIndex: Integer): string;
type
  TCounts = array[Char] of Integer;
var
  Ends: TCounts;
  NextRows: array of Integer = nil;
  Symbol: Char;
  Row, I: Integer;
begin
  Ends := Default(TCounts);
  for Symbol in LastColumn do
    Inc(Ends[Symbol]);
  for Symbol := #1 to High(Char) do
    Inc(Ends[Symbol], Ends[Pred(Symbol)]);
  // Idziemy od końca, żeby równe znaki zachowały kolejność wierszy.
  SetLength(NextRows, Length(LastColumn));
  for Row := High(NextRows) downto 0 do
  begin
    Symbol := LastColumn[Row + 1];
    Dec(Ends[Symbol]);
    NextRows[Ends[Symbol]] := Row;
  end;

  Result := StringOfChar(' ', Length(LastColumn));
  Row := PrimaryIndex;
  for I := 1 to Length(Result) do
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
