' Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
' Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
' Wyjście: wylosowana próbka w jednym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

NotInheritable Class Reservoir(Of T)
    Private Const Multiplier As Integer = 48271
    Private Const Modulus As Integer = 2147483647

    Private ReadOnly sample As New List(Of T)
    Private ReadOnly capacity As Integer
    Private seenCount As Integer
    Private randomState As Long

    Sub New(capacity As Integer, seed As Integer)
        Me.capacity = capacity
        randomState = seed
    End Sub

    Sub AddItem(item As T)
        seenCount += 1
        If seenCount <= capacity Then
            sample.Add(item)
            Return
        End If
        ' Element wchodzi z prawdopodobieństwem capacity / seenCount.
        Dim index As Integer = GenerateIndex(seenCount)
        If index < capacity Then
            sample(index) = item
        End If
    End Sub

    Function GetSample() As IReadOnlyList(Of T)
        Return sample
    End Function

    ' Generator Lehmera: zwraca liczbę od 0 do bound - 1.
    Private Function GenerateIndex(bound As Integer) As Integer
        ' Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
        Dim limit As Integer = Modulus - 1 - (Modulus - 1) Mod bound
        Do
            randomState = randomState * Multiplier Mod Modulus
        Loop While randomState > limit
        Return CInt((randomState - 1) Mod bound)
    End Function
End Class

Module Program
    Private Function ParseNumbers(line As String) As Integer()
        Dim tokens As String() = line.Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Return Array.ConvertAll(tokens, Function(token) Integer.Parse(token))
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim header As Integer() = ParseNumbers(Console.ReadLine())
        Dim reservoir As New Reservoir(Of Integer)(
            capacity:=header(0), seed:=header(1))

        Dim line As String = Console.ReadLine()
        While line IsNot Nothing
            For Each item As Integer In ParseNumbers(line)
                reservoir.AddItem(item)
            Next
            line = Console.ReadLine()
        End While
        Console.WriteLine(String.Join(" ", reservoir.GetSample()))
    End Sub
End Module
