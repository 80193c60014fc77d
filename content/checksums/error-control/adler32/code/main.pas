// Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  // Największa liczba pierwsza mniejsza od 2^16.
  Modulus = 65521;

function ComputeAdler32(const Data: TBytes): UInt32;
var
  A, B: UInt32;
  Value: Byte;
begin
  A := 1;
  B := 0;
  for Value in Data do
  begin
    A := (A + Value) mod Modulus;
    // Im wcześniejszy bajt, tym więcej razy trafia do B.
    B := (B + A) mod Modulus;
  end;
  Result := (B shl 16) or A;
end;

var
  Line: string;
  Checksum: UInt32;
begin
  ReadLn(Line);
  Checksum := ComputeAdler32(BytesOf(Line));
  WriteLn(LowerCase(IntToHex(Int64(Checksum), 8)));
end.
