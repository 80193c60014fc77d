' Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
' Wejście: jeden wiersz, traktowany jako bajty UTF-8.
' Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
Option Strict On

Imports System
Imports System.Text

Module Program
    ' Największa liczba pierwsza mniejsza od 2^16.
    Const Modulus As UInteger = 65521

    Function ComputeAdler32(data As Byte()) As UInteger
        Dim a As UInteger = 1
        Dim b As UInteger = 0
        For Each value As Byte In data
            a = (a + value) Mod Modulus
            ' Im wcześniejszy bajt, tym więcej razy trafia do b.
            b = (b + a) Mod Modulus
        Next
        Return (b << 16) Or a
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim data As Byte() = Encoding.UTF8.GetBytes(If(Console.ReadLine(), ""))
        Console.WriteLine(ComputeAdler32(data).ToString("x8"))
    End Sub
End Module
