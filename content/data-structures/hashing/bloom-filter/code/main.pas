// Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
// Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
// Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TBloomFilter = record
    // Każdy bajt przechowuje osiem bitów filtra.
    Bits: array of Byte;
    BitCount, HashCount: Integer;
  end;

function HashWord(const Key: string; Seed: Int64): Int64;
const
  FnvOffset = 2166136261;
  FnvPrime = 16777619;
  MixMultiplier = $45D9F3B;
  Mask32 = $FFFFFFFF;
var
  Character: Char;
begin
  // Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
  Result := ((FnvOffset xor Seed) * FnvPrime) and Mask32;
  for Character in Key do
    Result := ((Result xor Ord(Character)) * FnvPrime) and Mask32;
  // Mieszanie uzależnia młodsze bity wyniku od starszych.
  Result := ((Result xor (Result shr 16)) * MixMultiplier) and Mask32;
  Result := ((Result xor (Result shr 16)) * MixMultiplier) and Mask32;
  Result := Result xor (Result shr 16);
end;

function CreateFilter(BitCount, HashCount: Integer): TBloomFilter;
begin
  Result := Default(TBloomFilter);
  SetLength(Result.Bits, (BitCount + 7) div 8);
  Result.BitCount := BitCount;
  Result.HashCount := HashCount;
end;

procedure AddWord(var Filter: TBloomFilter; const Key: string);
var
  Seed, Index, Mask: Integer;
begin
  for Seed := 0 to Filter.HashCount - 1 do
  begin
    Index := HashWord(Key, Seed) mod Filter.BitCount;
    Mask := 1 shl (Index mod 8);
    Filter.Bits[Index div 8] := Filter.Bits[Index div 8] or Mask;
  end;
end;

function MightContain(const Filter: TBloomFilter; const Key: string): Boolean;
var
  Seed, Index, Mask: Integer;
begin
  for Seed := 0 to Filter.HashCount - 1 do
  begin
    Index := HashWord(Key, Seed) mod Filter.BitCount;
    Mask := 1 shl (Index mod 8);
    if (Filter.Bits[Index div 8] and Mask) = 0 then
      Exit(False);
  end;
  Result := True;
end;

var
  Filter: TBloomFilter;
  BitCount, HashCount, CommandCount, I: Integer;
  Command: Char;
  Key: string;
begin
  ReadLn(BitCount, HashCount, CommandCount);
  Filter := CreateFilter(BitCount, HashCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Command, Key);
    Key := Trim(Key);
    if Command = '+' then
      AddWord(Filter, Key)
    else if MightContain(Filter, Key) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
