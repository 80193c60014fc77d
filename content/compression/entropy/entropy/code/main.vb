' Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
' Wejście: wiersz znaków ASCII.
' Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    Function ComputeEntropy(text As String) As Double
        Dim counts As New Dictionary(Of Char, Integer)
        For Each symbol As Char In text
            counts(symbol) = counts.GetValueOrDefault(symbol) + 1
        Next
        Dim entropy As Double = 0
        ' W słowniku są tylko znaki obecne w tekście, więc p jest dodatnie.
        For Each count As Integer In counts.Values
            Dim p As Double = count / text.Length
            entropy += p * Math.Log2(1 / p)
        Next
        Return entropy
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim text As String = If(Console.ReadLine(), "")
        Dim entropy As Double = ComputeEntropy(text)
        Console.WriteLine($"{entropy:F4}")
        Console.WriteLine($"{entropy * text.Length:F4}")
    End Sub
End Module
