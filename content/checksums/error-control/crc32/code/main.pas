// CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  ReversedPolynomial = UInt32($EDB88320);

type
  TCrcTable = array[Byte] of UInt32;

// Element tablicy to jego indeks poddany ośmiu krokom dzielenia.
function BuildTable: TCrcTable;
var
  Index, Step: Integer;
  Entry: UInt32;
begin
  for Index := 0 to 255 do
  begin
    Entry := Index;
    for Step := 1 to 8 do
      if Odd(Entry) then
        Entry := (Entry shr 1) xor ReversedPolynomial
      else
        Entry := Entry shr 1;
    Result[Index] := Entry;
  end;
end;

function ComputeCrc32(const Data: TBytes; const Table: TCrcTable): UInt32;
var
  Crc: UInt32;
  Value: Byte;
begin
  // Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
  Crc := High(UInt32);
  for Value in Data do
    Crc := (Crc shr 8) xor Table[(Crc xor Value) and $FF];
  Result := not Crc;
end;

var
  Line: string;
  Checksum: UInt32;
begin
  ReadLn(Line);
  Checksum := ComputeCrc32(BytesOf(Line), BuildTable);
  WriteLn(LowerCase(IntToHex(Int64(Checksum), 8)));
end.
