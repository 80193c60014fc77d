' Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
' Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
' Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports Microsoft.VisualBasic

Module Program
    Const Base As Long = 257
    Const Modulus As Long = 1_000_000_007

    Function AppendSymbol(hash As Long, symbol As Char) As Long
        Return (hash * Base + AscW(symbol)) Mod Modulus
    End Function

    Function RemoveSymbol(hash As Long, symbol As Char, weight As Long) As Long
        Dim contribution As Long = AscW(symbol) * weight Mod Modulus
        ' Dodany moduł nie pozwala różnicy spaść poniżej zera.
        Return (hash + Modulus - contribution) Mod Modulus
    End Function

    Function ComputeHash(text As String) As Long
        Dim hash As Long = 0
        For Each symbol As Char In text
            hash = AppendSymbol(hash, symbol)
        Next
        Return hash
    End Function

    Function SearchRabinKarp(
        text As String, pattern As String
    ) As List(Of Integer)
        Dim m As Integer = pattern.Length
        ' Waga pierwszego znaku okna.
        Dim weight As Long = 1
        For j As Integer = 1 To m - 1
            weight = weight * Base Mod Modulus
        Next
        Dim patternHash As Long = ComputeHash(pattern)
        Dim windowHash As Long = ComputeHash(Left(text, m))
        Dim positions As New List(Of Integer)
        For start As Integer = 0 To text.Length - m
            ' Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
            If windowHash = patternHash AndAlso
                String.CompareOrdinal(text, start, pattern, 0, m) = 0 Then
                positions.Add(start)
            End If
            If start + m < text.Length Then
                windowHash = RemoveSymbol(windowHash, text(start), weight)
                windowHash = AppendSymbol(windowHash, text(start + m))
            End If
        Next
        Return positions
    End Function

    Sub Main()
        Dim text As String = Console.ReadLine()
        Dim pattern As String = Console.ReadLine()

        Dim positions As List(Of Integer) = SearchRabinKarp(text, pattern)

        Console.WriteLine(positions.Count)
        Console.WriteLine(String.Join(" ", positions))
    End Sub
End Module
