' L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
' Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
' Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Text

' Struktura jest kopiowana, więc dalsze ruchy nie psują stanów na stosie.
Structure Turtle
    Public X As Double
    Public Y As Double
    Public Heading As Double
End Structure

Module Program
    Function ExpandLSystem(axiom As String,
                           rules As Dictionary(Of Char, String),
                           n As Integer) As String
        Dim word As String = axiom
        For i As Integer = 1 To n
            ' Piszemy do nowego napisu, więc znaki zmieniają się naraz.
            Dim nextWord As New StringBuilder()
            For Each symbol As Char In word
                Dim replacement As String = Nothing
                If rules.TryGetValue(symbol, replacement) Then
                    nextWord.Append(replacement)
                Else
                    nextWord.Append(symbol)
                End If
            Next
            word = nextWord.ToString()
        Next
        Return word
    End Function

    ' Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
    Sub TraceTurtle(word As String, angle As Double,
                    onSegment As Action(Of Turtle, Turtle))
        Dim stack As New Stack(Of Turtle)()
        Dim turtle As New Turtle With {.Heading = 90}
        For Each symbol As Char In word
            Select Case symbol
                Case "F"c
                    Dim start As Turtle = turtle
                    turtle.X += Math.Cos(turtle.Heading * Math.PI / 180)
                    turtle.Y += Math.Sin(turtle.Heading * Math.PI / 180)
                    onSegment(start, turtle)
                Case "+"c
                    turtle.Heading += angle
                Case "-"c
                    turtle.Heading -= angle
                Case "["c
                    stack.Push(turtle)
                Case "]"c
                    turtle = stack.Pop()
            End Select
        Next
    End Sub

    Sub PrintSegment(start As Turtle, finish As Turtle)
        Console.WriteLine(
            $"{start.X:F4} {start.Y:F4} {finish.X:F4} {finish.Y:F4}")
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim angle As Double = Double.Parse(tokens.Dequeue())
        Dim axiom As String = tokens.Dequeue()
        Dim ruleCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim rules As New Dictionary(Of Char, String)()
        For i As Integer = 1 To ruleCount
            Dim symbol As Char = Char.Parse(tokens.Dequeue())
            rules(symbol) = tokens.Dequeue()
        Next
        Dim word As String = ExpandLSystem(axiom, rules, n)
        Console.WriteLine(word)
        TraceTurtle(word, angle, AddressOf PrintSegment)
    End Sub
End Module
