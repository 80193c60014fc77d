' CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
' Wejście: jeden wiersz, traktowany jako bajty UTF-8.
' Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
Option Strict On

Imports System
Imports System.Text

Module Program
    Const ReversedPolynomial As UInteger = &HEDB88320UI

    ReadOnly Table As UInteger() = BuildTable()

    ' Element tablicy to jego indeks poddany ośmiu krokom dzielenia.
    Function BuildTable() As UInteger()
        Dim entries(255) As UInteger
        For index As Integer = 0 To 255
            Dim entry As UInteger = CUInt(index)
            For bit As Integer = 1 To 8
                If (entry And 1UI) = 1UI Then
                    entry = (entry >> 1) Xor ReversedPolynomial
                Else
                    entry >>= 1
                End If
            Next
            entries(index) = entry
        Next
        Return entries
    End Function

    Function ComputeCrc32(data As Byte()) As UInteger
        ' Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
        Dim crc As UInteger = UInteger.MaxValue
        For Each value As Byte In data
            crc = (crc >> 8) Xor Table(CInt((crc Xor value) And &HFFUI))
        Next
        Return Not crc
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim data As Byte() = Encoding.UTF8.GetBytes(If(Console.ReadLine(), ""))
        Console.WriteLine(ComputeCrc32(data).ToString("x8"))
    End Sub
End Module
