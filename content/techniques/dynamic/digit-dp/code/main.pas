// Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
// Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
// Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  MaxDigits = 18;
  MaxSum = 9 * MaxDigits;

type
  TDigitSumTable = array[0..MaxDigits, 0..MaxSum] of Int64;

// Zwraca liczbę ciągów cyfr o danej długości i sumie.
function GetCount(const Table: TDigitSumTable;
  DigitCount, Sum: Integer): Int64;
begin
  if (0 <= Sum) and (Sum <= MaxSum) then
    Result := Table[DigitCount, Sum]
  else
    Result := 0;
end;

procedure FillTable(out Table: TDigitSumTable);
var
  DigitCount, Sum, Digit: Integer;
begin
  Table := Default(TDigitSumTable);
  Table[0, 0] := 1;
  for DigitCount := 1 to MaxDigits do
    for Sum := 0 to MaxSum do
      for Digit := 0 to 9 do
        Inc(Table[DigitCount, Sum],
          GetCount(Table, DigitCount - 1, Sum - Digit));
end;

function CountBelow(const Table: TDigitSumTable; Limit: Int64;
  Sum: Integer): Int64;
var
  Digits: string;
  I, LimitDigit, Digit: Integer;
begin
  Digits := IntToStr(Limit);
  Result := 0;
  for I := 1 to Length(Digits) do
  begin
    LimitDigit := Ord(Digits[I]) - Ord('0');
    // Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
    for Digit := 0 to LimitDigit - 1 do
      Inc(Result, GetCount(Table, Length(Digits) - I, Sum - Digit));
    Dec(Sum, LimitDigit);
  end;
end;

// Liczba o numerze Rank, liczonym od zera, musi istnieć.
function FindByRank(const Table: TDigitSumTable; Rank: Int64;
  Sum: Integer): Int64;
var
  DigitCount, Digit: Integer;
begin
  Result := 0;
  for DigitCount := MaxDigits - 1 downto 0 do
  begin
    // Pomijamy całe bloki liczb mniejszych od szukanej.
    Digit := 0;
    while Rank >= GetCount(Table, DigitCount, Sum - Digit) do
    begin
      Dec(Rank, GetCount(Table, DigitCount, Sum - Digit));
      Inc(Digit);
    end;
    Result := 10 * Result + Digit;
    Dec(Sum, Digit);
  end;
end;

var
  Table: TDigitSumTable;
  QueryCount, I, S: Integer;
  A, B, K, Skipped, Count: Int64;
begin
  FillTable(Table);
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A, B, S, K);
    Skipped := CountBelow(Table, A, S);
    Count := CountBelow(Table, B + 1, S) - Skipped;
    if K <= Count then
      WriteLn(Count, ' ', FindByRank(Table, Skipped + K - 1, S))
    else
      WriteLn(Count, ' BRAK');
  end;
end.
